import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useOverlayLayers } from './overlayStore';
import { ToastHost } from './toasts';

/** One native modal holds every sheet and dialog, because iOS cannot present a modal while another is closing. */
export function OverlayHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const layers = useOverlayLayers();
  const topLayer = layers.at(-1);
  if (!topLayer) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={topLayer.label}
      onRequestClose={topLayer.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { backgroundColor: colors.scrim }]}>
        {layers.map((layer) => (
          <View
            key={layer.id}
            // If this view were flattened, the backdrop's zIndex would put it behind the scrim.
            collapsable={false}
            style={[
              styles.layer,
              { paddingTop: insets.top + spacing.xl },
              layer !== topLayer && styles.covered,
            ]}
          >
            {layer.content}
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={layer.onClose}
              style={[StyleSheet.absoluteFill, styles.backdrop]}
            />
          </View>
        ))}
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  covered: { display: 'none' },
  // It follows the content so that the initial focus skips it.
  backdrop: { zIndex: -1 },
});
