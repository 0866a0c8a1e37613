import { GROUP_LABELS, GROUPS } from '@prelude/domain/access/groups';
import type { NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { ListRow } from '../../components/ListRow';
import { Banner } from '../../components/states/Banner';
import { useNotificationChoices } from '../../hooks/useNotificationChoices';
import { useAdapters, useServices } from '../../hooks/useServices';
import { useWard } from '../../hooks/useWard';

export function NotificationsCard() {
  const currentWard = useWard();
  const { push, reminders, notificationPermission } = useAdapters();
  const { choices, isDenied, changeChoices } = useNotificationChoices(currentWard);
  const { openSystemSettings } = notificationPermission;
  const { openExactAlarmSettings } = reminders;
  // The system can reset a permission without denying it. The master switch then shows off, and asks again.
  const isGranted = useStore(useServices().state, (state) => state.notificationPermission === 'granted');
  const isOn = choices.pushEnabled && isGranted;

  function renderSwitch(key: keyof NotificationChoices, label: string, hint?: string) {
    const isDisabled = key === 'pushEnabled' ? isDenied : !isOn;
    return (
      <SwitchRow
        key={key}
        label={label}
        hint={hint}
        value={isOn && choices[key]}
        isDisabled={isDisabled}
        onChange={(value) => void changeChoices({ [key]: value })}
      />
    );
  }

  return (
    <>
      {isDenied && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are blocked"
          message={
            openSystemSettings
              ? 'Allow them for Prelude in your phone’s settings.'
              : 'Allow them for this site in your browser’s settings.'
          }
        >
          {openSystemSettings && (
            <Button label="Open system settings" onPress={() => void openSystemSettings()} />
          )}
        </Banner>
      )}
      <ListCard>
        {renderSwitch('pushEnabled', 'Allow notifications', `For ${currentWard.ward.name}, on this device`)}
        {renderSwitch(
          'meetingReminder',
          'Meeting-time reminder',
          push ? 'A silent shortcut to the program' : 'Only while this tab is open',
        )}
        {isOn && choices.meetingReminder && openExactAlarmSettings && (
          <ListRow
            icon="alarm-outline"
            title="Get the reminder on time"
            details={['Allow Prelude under “Alarms & reminders”, or it may come late.']}
            onPress={() => void openExactAlarmSettings()}
          />
        )}
        {push ? (
          [
            renderSwitch('wholeWard', 'Whole-ward announcements'),
            ...GROUPS.map((group) => renderSwitch(group, GROUP_LABELS[group])),
          ]
        ) : (
          <ListRow
            icon="phone-portrait-outline"
            title="Announcement notifications come in the phone app"
            details={['You can read every announcement here.']}
          />
        )}
      </ListCard>
    </>
  );
}
