import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { showToast } from '../../components/overlays/toasts';
import { useNotificationChoices } from '../../hooks/useNotificationChoices';
import { useAdapters, usePreference } from '../../hooks/useServices';
import { useWard } from '../../hooks/useWard';

/** Shown until it is answered once on this device. */
export function NotificationOffer() {
  const { push } = useAdapters();
  const { isDenied, changeChoices } = useNotificationChoices(useWard());
  const [isAnswered, setIsAnswered] = usePreference('hasAnsweredNotificationOffer');
  if (!push || isAnswered || isDenied) return null;

  async function acceptOffer(): Promise<void> {
    if (await changeChoices({ pushEnabled: true }))
      showToast({ title: 'Notifications are on', message: 'Choose your groups in Settings.' });
  }

  return (
    <Card title="Hear from your ward?">
      <AppText color="soft">
        Get whole-ward announcements, and a silent shortcut to the program at meeting time.
      </AppText>
      <ButtonRow>
        <Button label="No thanks" variant="plain" onPress={() => setIsAnswered(true)} />
        <Button label="Turn on" icon="notifications-outline" onPress={() => void acceptOffer()} />
      </ButtonRow>
    </Card>
  );
}
