import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { corners } from '../../theme';
import { Icon } from '../foundation/Icon';
import { createStyles } from '../foundation/ThemeProvider';

const BOX_SIZE = 20;

/** The checkbox drawing for a `ContentCard` or `GroupedItem` whose `role` is `checkbox`. */
export function CheckboxIndicator({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={14} strokeWidth={3} color="actionForeground" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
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
