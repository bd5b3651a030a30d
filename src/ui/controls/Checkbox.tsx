import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { corners, MIN_TARGET_SIZE } from '../../theme';
import { triggerHaptic } from '../foundation/haptics';
import { Icon } from '../foundation/Icon';
import { createStyles } from '../foundation/ThemeProvider';

const BOX_SIZE = 20;

/** The drawing alone, for a row or card that is itself the checkbox. */
export function CheckboxIndicator({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={14} strokeWidth={3} color="actionForeground" />}
    </View>
  );
}

interface CheckboxProps {
  accessibilityLabel: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** Takes 20 points of layout; its 44-point target overlaps the space around it. */
export function Checkbox({ accessibilityLabel, checked, onChange, disabled }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => {
        triggerHaptic('selectionChange');
        onChange(!checked);
      }}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed]}
    >
      <CheckboxIndicator checked={checked} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { padding: (MIN_TARGET_SIZE - BOX_SIZE) / 2, margin: (BOX_SIZE - MIN_TARGET_SIZE) / 2 },
  dimmed: { opacity: 0.5 },
  box: {
    ...corners.extraSmall,
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.strokeControl,
  },
  checked: { borderColor: colors.selection, backgroundColor: colors.selection },
}));
