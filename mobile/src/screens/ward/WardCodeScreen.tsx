import { renderPosterDocument } from '@prelude/domain/print/posterHtml';
import { buildJoinLink, buildQrPayload } from '@prelude/domain/wards/wardLinks';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { toOptions } from '../../components/choice';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { confirmAction } from '../../components/overlays/confirmAction';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ErrorBanner } from '../../components/states/Banner';
import { useAction } from '../../hooks/useAction';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useAdapters, usePreference } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { regenerateWardCode } from '../../services/wards/wardSettings';
import { radius, spacing } from '../../theme/tokens';
import { PAPER_LABELS } from '../print/printLabels';

const QR_SIZE = 220;

const REGENERATE_CONFIRMATION = {
  title: 'Make a new code?',
  message: 'The old code, QR and posters stop working. People who already follow the ward are not affected.',
  confirmLabel: 'Make a new code',
  isDestructive: true,
};

export function WardCodeScreen() {
  const session = useSession();
  const { ward } = useWard();
  const { api, printer } = useAdapters();
  const { shareText } = useLinkActions();
  const [printOptions, setPrintOptions] = usePreference('printOptions');
  const printing = useAction();
  const regenerating = useAction();
  const code = ward.code ?? '';

  const printPoster = () =>
    printer.print(renderPosterDocument({ ward, code, serverUrl: api.baseUrl, paper: printOptions.paper }));
  const shareLink = () =>
    shareText(`Follow ${ward.name} on Prelude for the Sunday program: ${buildJoinLink(api.baseUrl, code)}`);

  async function confirmAndRegenerate(): Promise<void> {
    if (await confirmAction(REGENERATE_CONFIRMATION)) await regenerateWardCode(session, ward.id);
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Ward code" subtitle={ward.name} />}>
      <Card>
        <View role="img" accessible aria-label={`QR code for ${ward.name}`} style={styles.qrCode}>
          <QRCode value={buildQrPayload(code)} size={QR_SIZE} quietZone={spacing.xxl} />
        </View>
        <AppText variant="title" isCentered selectable style={styles.code}>
          {code}
        </AppText>
        <AppText color="soft" isCentered>
          Anyone with this code can follow the ward and read what it publishes.
        </AppText>
        <Button label="Share the join link" icon="share-outline" onPress={shareLink} />
      </Card>
      <Card title="Foyer poster">
        <AppText color="soft">
          It has one QR code for the app, and one that any phone’s camera opens in the browser.
        </AppText>
        <SegmentedControl
          label="Paper"
          options={toOptions(PAPER_LABELS)}
          value={printOptions.paper}
          onChange={(paper) => setPrintOptions({ ...printOptions, paper })}
        />
        <ErrorBanner message={printing.error} />
        <Button
          label="Print the poster"
          variant="primary"
          icon="print-outline"
          isBusy={printing.isBusy}
          onPress={() => printing.runTask(printPoster)}
        />
      </Card>
      <Card title="Replace the code">
        <AppText color="soft">
          If it has reached people outside the ward, make a new one and reprint the poster.
        </AppText>
        <ErrorBanner message={regenerating.error} />
        <Button
          label="Regenerate code and QR"
          variant="danger"
          isDisabled={regenerating.isBusy}
          onPress={() => regenerating.runTask(confirmAndRegenerate)}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', borderRadius: radius.control, overflow: 'hidden' },
  code: { letterSpacing: spacing.sm },
});
