import Constants from 'expo-constants';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card, ListCard } from '../../components/Card';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../navigation/routes';

export function AboutScreen() {
  const navigation = useRootNavigation();
  return (
    <ScrollScreen header={<ScreenHeader title="About" />}>
      <BrandMark />
      <Card title="Not an official Church app">
        <AppText color="soft">
          Prelude is not made, approved or endorsed by The Church of Jesus Christ of Latter-day Saints. What
          you read in it comes from your own ward’s volunteers.
        </AppText>
      </Card>
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          details={['No ads, no tracking, nothing sold']}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="text-outline"
          title="Credits"
          details={['Inter and Lora, under the SIL Open Font License. Ionicons, under the MIT License.']}
        />
        <ListRow icon="pricetag-outline" title="Version" details={[Constants.expoConfig?.version ?? '']} />
      </ListCard>
    </ScrollScreen>
  );
}
