import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, View } from 'react-native';

import { formatCount } from '../../lib/format';
import { corners } from '../../theme';
import { AppText } from '../foundation/AppText';
import { triggerHaptic } from '../foundation/haptics';
import { createStyles } from '../foundation/ThemeProvider';
import { IconButton } from './IconButton';

interface DayStepperProps {
  /** What the days measure, such as "estimate"; the buttons read "Increase estimate". */
  accessibilityLabel: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function DayStepper({ accessibilityLabel, value, onChange, min = 1, max }: DayStepperProps) {
  const styles = useStyles();

  function changeValue(nextValue: number) {
    triggerHaptic('selectionChange');
    AccessibilityInfo.announceForAccessibility(formatCount(nextValue, 'day'));
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        size={16}
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText weight="600" align="center" style={styles.value}>
        {formatCount(value, 'day')}
      </AppText>
      <IconButton
        icon={Plus}
        size={16}
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: {
    ...corners.extraSmall,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.layer2,
  },
  value: { minWidth: 56, fontVariant: ['tabular-nums'] },
}));
