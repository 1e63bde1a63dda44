import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useColors} from '../../stylesheets';

/** The indicator follows the user's pull only, not background refreshes. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.accent}
        colors={[colors.brand]}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}
