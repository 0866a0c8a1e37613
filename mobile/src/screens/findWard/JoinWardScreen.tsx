import { ListCard } from '../../components/Card';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import type { RootScreenProps } from '../../navigation/routes';
import { WardPreviewByCode } from './WardPreviewCard';

export function JoinWardScreen({ navigation, route }: RootScreenProps<'JoinWard'>) {
  return (
    <ScrollScreen header={<ScreenHeader title="Is this your ward?" />}>
      <WardPreviewByCode code={route.params.code} />
      <ListCard>
        <ListRow
          icon="search-outline"
          title="Find another ward"
          onPress={() => navigation.popTo('FindWard')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
