import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const HILL_OPACITY = 0.65;

export const Landscape = memo(function Landscape() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={[colors.skyTop, colors.skyMiddle, colors.skyHorizon]}
        locations={[0, 0.2, 0.34]}
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M0 330l60-45 45 30 70-52 60 48 50-26 105 70v489H0z"
          fill={colors.hillFar}
          fillOpacity={HILL_OPACITY}
        />
        <Path
          d="M0 420c60-55 125-62 195-28s130 18 195-20v472H0z"
          fill={colors.hillMiddle}
          fillOpacity={HILL_OPACITY}
        />
        <Path
          d="M0 640c80-50 160-50 225-20s115 34 165 0v224H0z"
          fill={colors.hillNear}
          fillOpacity={HILL_OPACITY}
        />
      </Svg>
    </View>
  );
});
