import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../lib/format';
import { PressableButton, StickyFooter } from '../../ui';

// On a narrower screen, both buttons fit on one line only without the icon.
const MIN_WIDTH_FOR_ICON = 360;

interface PlanFooterProps {
  taskCount: number;
  isBusy: boolean;
  onRegenerate: () => void;
  onAccept: () => void;
}

export function PlanFooter({ taskCount, isBusy, onRegenerate, onAccept }: PlanFooterProps) {
  const { width } = useWindowDimensions();
  return (
    <StickyFooter>
      <View style={styles.actions}>
        <PressableButton
          variant="tonal"
          label="Regenerate"
          icon={width >= MIN_WIDTH_FOR_ICON ? RotateCw : undefined}
          onPress={onRegenerate}
          style={styles.regenerate}
        />
        <PressableButton
          label={`Accept ${formatCount(taskCount, 'task')}`}
          busy={isBusy}
          onPress={onAccept}
          style={styles.accept}
        />
      </View>
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  regenerate: { flexGrow: 1 },
  accept: { flexGrow: 20 },
});
