import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';

const TEXT_BY_HEADING = {
  'No ads, no tracking':
    'Prelude shows no ads, sells no data, has no analytics and reads no advertising identifier. It doesn’t track you in other apps.',
  'What Prelude keeps':
    'Your email address and name, the wards you follow and your role in each, the last program you viewed, your notification choices, and anything you write as a leader.',
  'Who can see it':
    'A ward’s programs, announcements and missionaries go only to its followers. Drafts, private notes and the ward list are for its editors. Only its admins see your email address.',
  'Camera and location':
    'The camera only reads a QR code, on this device. Nearby sends your approximate location for that one search, and it isn’t stored.',
  Notifications:
    'If you turn them on, the ward’s name and an announcement’s title pass through your phone’s own notification service.',
  'Deleting your account':
    'Delete Account, in Settings, removes your account, follows, devices and drafts at once. What you published stays with the ward, shown as from “Former member”.',
};

export function PrivacyScreen() {
  return (
    <ScrollScreen header={<ScreenHeader title="Privacy" />}>
      {Object.entries(TEXT_BY_HEADING).map(([heading, text]) => (
        <Card key={heading} title={heading}>
          <AppText color="soft">{text}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}
