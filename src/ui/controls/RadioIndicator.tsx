import { View } from 'react-native';

import { corners } from '../../theme';
import { createStyles } from '../foundation/ThemeProvider';

/** The radio drawing for a `ContentCard` or `GroupedItem` whose `role` is `radio`. */
export function RadioIndicator({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return <View style={[styles.ring, checked && styles.checked]} />;
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    ...corners.full,
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderColor: colors.strokeControl,
  },
  checked: { borderWidth: 6, borderColor: colors.selection },
}));
