import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {colors} from '../theme';

/** Returns a pull-to-refresh control that spins only for the operator's own pull, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surfaceHigh}
      />
    )
  );
}
