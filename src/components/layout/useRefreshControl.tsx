import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../themes';

/** Builds a pull-to-refresh control whose spinner shows only for a refresh that the user started. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
) {
  const colors = useColors();
  // Offline, a refetch is paused rather than settled, and the spinner would never stop.
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.textSecondary}
      colors={[colors.success]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
