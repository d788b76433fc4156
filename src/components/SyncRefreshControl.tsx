import { useIsFocused } from '@react-navigation/native';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { requestRefresh, selectIsRefreshing } from '@/store/sync/slice';
import { colors } from '@/styles/theme';

/** Pull to refresh. `props` is forwarded because Android passes the scroll view as `children`. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>) {
  const dispatch = useAppDispatch();
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const isFocused = useIsFocused();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing && isFocused}
      onRefresh={() => dispatch(requestRefresh())}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
    />
  );
}
