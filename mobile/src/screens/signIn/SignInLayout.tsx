import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { sizes } from '../../theme/tokens';

interface SignInLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInLayout({ title, message, children }: SignInLayoutProps) {
  return (
    <ScrollScreen>
      <BrandMark />
      <Card title={title} style={styles.card}>
        <AppText color="soft">{message}</AppText>
        {children}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { width: '100%', maxWidth: sizes.dialogWidth, margin: 'auto' } });
