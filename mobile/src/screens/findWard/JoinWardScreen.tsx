import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { WardPreviewByCode } from './WardPreviewCard';

export function JoinWardScreen({ route }: RootScreenProps<'JoinWard'>) {
  return (
    <ScrollScreen header={<ScreenHeader title="Is this your ward?" />}>
      <WardPreviewByCode code={route.params.code} />
    </ScrollScreen>
  );
}
