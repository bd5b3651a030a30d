import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../foundation/ThemeProvider';

/** Returns a list's `refreshControl`, which spins for a pull but not for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.foregroundMedium}
      colors={[colors.foregroundHigh]}
      progressBackgroundColor={colors.layer2}
    />
  );
}
