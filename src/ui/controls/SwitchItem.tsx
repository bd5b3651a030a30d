import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { View } from 'react-native';

import { corners, motion } from '../../theme';
import { GroupedItem, type GroupedItemProps } from '../display/GroupedItem';
import { createStyles } from '../foundation/ThemeProvider';

const THUMB_TRAVEL = 18;

interface SwitchItemProps extends Pick<
  GroupedItemProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A grouped row that toggles a setting when pressed anywhere. */
export function SwitchItem({ checked, onChange, ...itemProps }: SwitchItemProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(checked ? THUMB_TRAVEL : 0, motion.crossfade) }],
  }));

  return (
    <GroupedItem
      {...itemProps}
      role="switch"
      checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View
          style={[styles.track, checked && styles.checked, itemProps.disabled && styles.disabled]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, graphicColors }) => ({
  track: {
    ...corners.full,
    width: 46,
    padding: 2,
    marginVertical: -2,
    backgroundColor: colors.strokeControl,
  },
  checked: { backgroundColor: graphicColors.statusDone },
  disabled: { opacity: 0.5 },
  thumb: { ...corners.full, width: 24, height: 24, backgroundColor: colors.switchThumb },
}));
