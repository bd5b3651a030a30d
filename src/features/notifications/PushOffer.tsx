import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { createUserStore } from '../../storage/userStores';
import { spacing } from '../../theme';
import { AppText, ContentCard, IconSquare, PressableButton } from '../../ui';
import { usePushPermission } from './usePushPermission';

const usePushOfferStore = createUserStore({
  name: 'pushOffer',
  schema: z.object({ isAnswered: z.boolean() }),
  initialState: { isAnswered: false },
});

function recordAnswer(): void {
  usePushOfferStore.setState({ isAnswered: true });
}

/** Asks once for the push permission. After "Not now", Notifications and Account still offer it. */
export function PushOffer() {
  const { permission, enablePush } = usePushPermission();
  const isAnswered = usePushOfferStore((state) => state.isAnswered);
  if (permission !== 'undetermined' || isAnswered) return null;

  return (
    <ContentCard style={styles.card}>
      <View style={styles.heading}>
        <IconSquare icon={BellRing} color="selection" />
        <View style={styles.text}>
          <AppText role="heading" weight="600">
            Don’t miss a deadline
          </AppText>
          <AppText variant="labelLarge" color="foregroundMedium">
            Get a reminder before your tasks are due, even while Planloom is closed.
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <PressableButton compact variant="text" label="Not now" onPress={recordAnswer} />
        <PressableButton
          compact
          variant="tonal"
          label="Allow notifications"
          onPress={() => void enablePush().finally(recordAnswer)}
        />
      </View>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: spacing.cardGap },
  heading: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
