import { parseWardQr } from '@prelude/domain/wards/wardLinks';
import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/states/Banner';
import { useAdapters } from '../../hooks/useServices';
import type { FindWardScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { radius, sizes, spacing } from '../../theme/tokens';
import { WardPreviewByCode } from './WardPreviewCard';

export function ScanQrTab({ navigation }: FindWardScreenProps<'ScanQr'>) {
  const styles = useStyles();
  const { QrScanner } = useAdapters();
  const [code, setCode] = useState<string | null>(null);
  const [hasForeignPayload, setHasForeignPayload] = useState(false);

  // One frame can hold several QR codes, so a foreign payload must not replace a ward's code.
  function handleScan(payload: string): void {
    const scannedCode = parseWardQr(payload);
    if (scannedCode === null) setHasForeignPayload(true);
    else setCode(scannedCode);
  }

  function restartScan(): void {
    setCode(null);
    setHasForeignPayload(false);
  }

  if (code !== null) {
    return (
      <>
        <WardPreviewByCode code={code} />
        <Card>
          <Button label="Scan another code" icon="qr-code-outline" onPress={restartScan} />
        </Card>
      </>
    );
  }

  return (
    <Card>
      <View style={styles.viewfinder}>
        <Suspense>
          <QrScanner
            onScan={handleScan}
            onUnavailable={() => navigation.navigate('EnterCode', { unavailable: 'camera' })}
          />
        </Suspense>
        <View style={styles.target} />
      </View>
      {hasForeignPayload && <ErrorBanner message="That QR code isn’t a Prelude ward code." />}
      <AppText color="soft" isCentered>
        Point the camera at either QR code on your ward’s poster.
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewfinder: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
  target: {
    flex: 1,
    margin: spacing.xxl,
    borderRadius: radius.sheet,
    borderWidth: spacing.xs,
    borderColor: colors.onBrand,
  },
}));
