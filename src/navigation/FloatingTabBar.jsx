import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import CalendarDaysSolidIcon from 'react-native-heroicons/solid/CalendarDaysIcon';
import Cog6ToothSolidIcon from 'react-native-heroicons/solid/Cog6ToothIcon';
import PencilSquareSolidIcon from 'react-native-heroicons/solid/PencilSquareIcon';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import useIsKeyboardVisible from '../hooks/useIsKeyboardVisible';
import {createStyles, useTheme} from '../theme';

const TAB_ICONS = {
  Events: {outline: CalendarDaysIcon, solid: CalendarDaysSolidIcon},
  Sign: {outline: PencilSquareIcon, solid: PencilSquareSolidIcon},
  Settings: {outline: Cog6ToothIcon, solid: Cog6ToothSolidIcon},
};

function Fade() {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.fade]}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

export default function FloatingTabBar({state, navigation, insets}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  if (useIsKeyboardVisible()) {
    return null;
  }

  const handlePress = route => {
    navigation.emit({type: 'tabPress', target: route.key});
    navigation.navigate(route.name);
  };

  return (
    <View
      onLayout={({nativeEvent}) => reportHeight(nativeEvent.layout.height)}
      style={[styles.container, {paddingBottom: Math.max(insets.bottom, 16)}]}>
      <Fade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimary' : 'text';
          const {outline, solid} = TAB_ICONS[route.name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => handlePress(route)}
              style={[styles.tab, isSelected && styles.selectedTab]}>
              <Icon
                icon={isSelected ? solid : outline}
                color={color}
                size={24}
              />
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {t(`tabs.${route.name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, spacing, radii, shadows}) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  fade: {top: -spacing.xl, pointerEvents: 'none'},
  bar: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  selectedTab: {backgroundColor: colors.primary},
}));
