import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../theme';
import useIsOnline from './useIsOnline';

/** Returns the pull-to-refresh element that refetches `queries`. */
export default function useRefreshControl(queries) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
