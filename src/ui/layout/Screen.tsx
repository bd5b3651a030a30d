import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../foundation/ThemeProvider';
import { BottomBarScope } from './BottomBar';

/** The root of a route. It clears the top and side insets; its last child clears the bottom. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <BottomBarScope>
      <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </BottomBarScope>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.layer0 },
}));
