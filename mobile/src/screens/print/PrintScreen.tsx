import { buildBulletin } from '@prelude/domain/print/bulletin';
import { renderBulletinDocument } from '@prelude/domain/print/bulletinHtml';
import { renderBulletinText } from '@prelude/domain/print/bulletinText';
import { joinDetails } from '@prelude/domain/text/wording';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { ScreenFrame, useContentStyle } from '../../components/layouts/ScreenFrame';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { ErrorBanner } from '../../components/states/Banner';
import { useAnnouncements } from '../../hooks/records/useAnnouncements';
import { useMissionaries } from '../../hooks/records/useLists';
import { useAction } from '../../hooks/useAction';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useAdapters, usePreference } from '../../hooks/useServices';
import { useWard } from '../../hooks/useWard';
import type { RootScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { MissingRecordScreen } from '../status/MissingRecordScreen';
import { LAYOUT_LABELS, PAPER_LABELS } from './printLabels';
import { PrintOptionsSheet } from './PrintOptionsSheet';
import { usePrintSources } from './usePrintSources';

export function PrintScreen({ route }: RootScreenProps<'Print'>) {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { ward, today } = useWard();
  const { printer, HtmlPreview } = useAdapters();
  const { shareText } = useLinkActions();
  const { runTask, isBusy, error } = useAction();
  const [options] = usePreference('printOptions');
  const [isConductorCopy, setIsConductorCopy] = useState(false);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const announcements = useAnnouncements().published;
  const missionaries = useMissionaries();
  const sources = usePrintSources(route.params.programId);

  const source = isConductorCopy || route.params.view === 'working' ? sources.working : sources.published;
  if (!source) return <MissingRecordScreen title="Program" />;

  const bulletin = buildBulletin({
    ...source,
    ward,
    today,
    isConductorCopy,
    announcements: options.includesAnnouncements ? announcements : [],
    missionaries: options.includesMissionaries ? missionaries : [],
  });
  const printDocument = renderBulletinDocument(bulletin, options);
  const summary = joinDetails([
    PAPER_LABELS[options.paper],
    LAYOUT_LABELS[options.layout],
    ...bulletin.sections.map(({ heading }) => heading),
  ]);

  return (
    <ScreenFrame
      header={<ScreenHeader title="Print View" />}
      footer={
        <>
          <ErrorBanner message={error} />
          <ButtonRow>
            {!isConductorCopy && (
              <Button
                label="Share as text"
                icon="share-outline"
                onPress={() => shareText(renderBulletinText(bulletin))}
              />
            )}
            <Button
              label="Print"
              variant="primary"
              icon="print-outline"
              isBusy={isBusy}
              onPress={() => runTask(() => printer.print(printDocument))}
            />
          </ButtonRow>
        </>
      }
    >
      <Column fills style={[contentStyle, styles.content]}>
        <ListCard>
          <ListRow
            icon="options-outline"
            title="Options"
            details={[summary]}
            onPress={() => setAreOptionsOpen(true)}
          />
        </ListCard>
        <View style={styles.paper}>
          <HtmlPreview html={printDocument.html} title="Print preview" />
        </View>
      </Column>
      {areOptionsOpen && (
        <PrintOptionsSheet onClose={() => setAreOptionsOpen(false)}>
          {sources.working && (
            <SwitchRow
              label="Conductor’s copy"
              hint="Adds the private notes. Don’t hand this one out."
              value={isConductorCopy}
              onChange={setIsConductorCopy}
            />
          )}
        </PrintOptionsSheet>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingBottom: spacing.md },
  paper: { flex: 1, borderRadius: radius.tile, overflow: 'hidden', backgroundColor: colors.paper },
}));
