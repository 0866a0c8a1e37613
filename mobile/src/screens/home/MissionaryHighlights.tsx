import type { Missionary } from '@prelude/domain/missionaries/missionarySchemas';
import {
  listLeavingOrReturningSoon,
  selectMissionaryOfWeek,
} from '@prelude/domain/missionaries/missionarySections';
import { getServiceStatus } from '@prelude/domain/missionaries/serviceStatus';
import { joinDetails } from '@prelude/domain/text/wording';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Avatar } from '../../components/Tile';
import { useMissionaries } from '../../hooks/records/useLists';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';

const SOON_SHOWN_COUNT = 4;

export function MissionaryHighlights() {
  const { today } = useWard();
  const navigation = useRootNavigation();
  const missionaries = useMissionaries();
  const featured = selectMissionaryOfWeek(missionaries, today);
  const others = listLeavingOrReturningSoon(missionaries, today).filter(
    (missionary) => missionary !== featured,
  );
  if (!featured && others.length === 0) return null;

  function renderRow(missionary: Missionary, caption?: string) {
    const { isSoon, label } = getServiceStatus(missionary, today);
    return (
      <ListRow
        key={missionary.id}
        leading={<Avatar name={missionary.name} />}
        caption={joinDetails([caption, isSoon && label])}
        title={missionary.name}
        details={[missionary.mission]}
        onPress={() => navigation.navigate('Missionary', { missionaryId: missionary.id })}
      />
    );
  }

  return (
    <ListCard>
      {featured && renderRow(featured, 'Write to a missionary')}
      {others.slice(0, SOON_SHOWN_COUNT).map((missionary) => renderRow(missionary))}
    </ListCard>
  );
}
