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
  const [payload, setPayload] = useState<string | null>(null);
  const code = payload === null ? null : parseWardQr(payload);

  if (code !== null) {
    return (
      <>
        <WardPreviewByCode code={code} />
        <Card>
          <Button label="Scan another code" icon="qr-code-outline" onPress={() => setPayload(null)} />
        </Card>
      </>
    );
  }

  return (
    <Card>
      <View style={styles.viewfinder}>
        <Suspense>
          <QrScanner
            onScan={setPayload}
            onUnavailable={() => navigation.navigate('EnterCode', { unavailable: 'camera' })}
          />
        </Suspense>
        <View style={styles.target} />
      </View>
      <ErrorBanner message={payload && 'That QR code isn’t a Prelude ward code.'} />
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
