import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme';

/** The padding that lets scrolling content clear the tab bar or the home bar. */
export default function useBottomPadding() {
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return (tabBarHeight ?? insets.bottom) + spacing.lg;
}
