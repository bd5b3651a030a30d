import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText, GroupedItem, GroupedList, SectionHeader, SwitchItem, TextLink } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { UnloadedRow } from '../connectivity/UnloadedRow';
import { useNotificationPreferences, useUpdatePreference } from './notificationQueries';
import { usePushPermission } from './usePushPermission';

const SWITCHES = [
  { type: 'assignment', title: 'Assignments', icon: UserCheck },
  { type: 'mention', title: 'Mentions', icon: AtSign },
  { type: 'deadline', title: 'Deadline reminders', icon: CalendarClock },
  { type: 'update', title: 'Project updates', icon: Megaphone },
] as const;

interface PreferenceSwitchProps {
  option: (typeof SWITCHES)[number];
  preferences: Schemas['NotificationPreferences'];
}

function PreferenceSwitch({ option: { type, title, icon }, preferences }: PreferenceSwitchProps) {
  const { mutate, isPending, variables } = useUpdatePreference();
  const isSavedOn = !preferences.disabledTypes.includes(type);
  return (
    <SwitchItem
      title={title}
      icon={icon}
      checked={isPending ? variables.isEnabled : isSavedOn}
      onChange={requireOnline((isEnabled: boolean) => mutate({ type, isEnabled }))}
    />
  );
}

/** The section of Account with the push permission and a switch per notification type. */
export function NotificationsSection() {
  const query = useNotificationPreferences();
  return (
    <>
      <SectionHeader label="Notifications" />
      {query.data ? (
        <PreferenceList preferences={query.data} />
      ) : (
        <UnloadedRow query={query} subject="your notification settings" />
      )}
    </>
  );
}

function PreferenceList({ preferences }: { preferences: Schemas['NotificationPreferences'] }) {
  const { permission, enablePush } = usePushPermission();
  return (
    <>
      <GroupedList>
        {permission && permission !== 'granted' && (
          <GroupedItem
            title="Push is turned off"
            icon={BellOff}
            iconColor="statusWarning"
            control={
              <TextLink
                label={permission === 'denied' ? 'Enable in Settings' : 'Turn on'}
                onPress={enablePush}
              />
            }
          />
        )}
        {SWITCHES.map((option) => (
          <PreferenceSwitch key={option.type} option={option} preferences={preferences} />
        ))}
      </GroupedList>
      {!preferences.isPushAvailable && (
        <AppText variant="labelMedium" color="foregroundLow" style={styles.note}>
          Only deadline reminders can appear on your lock screen. Everything arrives in the app, and
          by email if your address is verified.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: 8, paddingHorizontal: 4 },
});
