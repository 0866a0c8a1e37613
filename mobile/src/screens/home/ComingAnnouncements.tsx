import { listComingEvents } from '@prelude/domain/announcements/announcementSchedule';
import { listAudienceLabels } from '@prelude/domain/announcements/audience';
import { joinDetails } from '@prelude/domain/text/wording';
import { StyleSheet, View } from 'react-native';
import { AnnouncementFacts } from '../../components/announcements/AnnouncementFacts';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useAnnouncements } from '../../hooks/records/useAnnouncements';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

const SHOWN_COUNT = 5;

export function ComingAnnouncements() {
  const { ward, today } = useWard();
  const navigation = useRootNavigation();
  const { openUrl } = useLinkActions();
  const announcements = listComingEvents(useAnnouncements().published, today, ward.timeZone);
  if (announcements.length === 0) return null;

  return (
    <>
      <SectionHeading title="Coming up" />
      <ListCard>
        {announcements.slice(0, SHOWN_COUNT).map((announcement) => (
          <View key={announcement.id} style={styles.entry}>
            <ListRow
              caption={joinDetails(listAudienceLabels(announcement))}
              title={announcement.title}
              onPress={() => navigation.navigate('Announcement', { announcementId: announcement.id })}
            />
            <AnnouncementFacts
              announcement={announcement}
              today={today}
              timeZone={ward.timeZone}
              onOpenUrl={openUrl}
            />
          </View>
        ))}
        {announcements.length > SHOWN_COUNT && (
          <ListRow
            title={`See all ${announcements.length}`}
            titleColor="accent"
            onPress={() => navigation.navigate('Tabs', { screen: 'Announcements' })}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: spacing.lg } });
