import { MISSIONARY_KIND_LABELS } from '@prelude/domain/missionaries/missionaryKinds';
import { missionaryContentSchema, type Missionary } from '@prelude/domain/missionaries/missionarySchemas';
import { hasReturned } from '@prelude/domain/missionaries/returnedMissionary';
import { markCameHome } from '@prelude/domain/missionaries/serviceDates';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, ListCard } from '../../components/Card';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { ServiceProgress } from '../../components/missionaries/ServiceProgress';
import { Column, Row } from '../../components/Stack';
import { Avatar } from '../../components/Tile';
import { useMissionaries } from '../../hooks/records/useLists';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { MissingRecordScreen } from '../status/MissingRecordScreen';
import { RefusalBanner } from '../status/RefusalBanner';
import { StatusBanners } from '../status/StatusBanners';
import { ContactCards } from './ContactCards';

function EditorActions({ missionary }: { missionary: Missionary }) {
  const { today } = useWard();
  const navigation = useRootNavigation();
  const goBack = useGoBack();
  const writer = useRecordWriter();
  const { id, name } = missionary;
  const finishLabel = missionary.kind === 'servingHere' ? 'Left our ward' : 'Came home';

  function recordReturn(): void {
    const content = missionaryContentSchema.parse({ ...missionary, ...markCameHome(missionary, today) });
    writer.submitWrite({
      record: missionary,
      label: name,
      commands: [{ action: 'save', kind: 'missionary', content }],
      successMessage: 'Moved to Returned',
      confirmation: {
        title: `Move ${name} to Returned?`,
        message: 'From today, members no longer see the contact details or note.',
        confirmLabel: finishLabel,
      },
    });
  }

  function deleteMissionary(): void {
    writer.submitWrite({
      record: missionary,
      label: name,
      commands: [{ action: 'delete', kind: 'missionary' }],
      successMessage: 'Missionary deleted',
      confirmation: {
        title: `Delete ${name}?`,
        message: 'They will be removed from the list for everyone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      onQueued: goBack,
    });
  }

  return (
    <>
      <RefusalBanner recordId={id} localError={writer.error} />
      <ListCard>
        <ListRow
          icon="create-outline"
          title="Edit"
          onPress={() => navigation.navigate('MissionaryEditor', { missionaryId: id })}
        />
        {!hasReturned(missionary, today) && (
          <ListRow icon="home-outline" title={finishLabel} trailingIcon={null} onPress={recordReturn} />
        )}
        <ListRow
          icon="trash-outline"
          title="Delete"
          titleColor="danger"
          trailingIcon={null}
          onPress={deleteMissionary}
        />
      </ListCard>
    </>
  );
}

export function MissionaryScreen({ route }: RootScreenProps<'Missionary'>) {
  const { today, isEditor } = useWard();
  const missionary = useMissionaries().find(({ id }) => id === route.params.missionaryId);
  if (!missionary) return <MissingRecordScreen title="Missionary" />;

  return (
    <ScrollScreen header={<ScreenHeader title="Missionary" />}>
      <StatusBanners />
      <Card>
        <Row>
          <Avatar name={missionary.name} />
          <Column gap="none" fills>
            <AppText variant="serifTitle" role="heading">
              {missionary.name}
            </AppText>
            <AppText color="soft">{missionary.mission}</AppText>
          </Column>
        </Row>
        <Row>
          <Badge label={MISSIONARY_KIND_LABELS[missionary.kind]} />
        </Row>
        <ServiceProgress missionary={missionary} today={today} dateStyle="monthDayYear" />
      </Card>
      <ContactCards missionary={missionary} />
      {isEditor && <EditorActions missionary={missionary} />}
    </ScrollScreen>
  );
}
