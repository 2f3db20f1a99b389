import {View} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import useWindowSizeClass from '../hooks/useWindowSizeClass';
import {createStyles} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row of a ListCard or a sheet. With `onPress` it is a button, and `trailing`
 * defaults to a chevron; pass null for none. `accessory`, such as a badge, comes
 * before it, or beneath the text in a narrow window.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  accessory,
  color = 'text',
  onPress,
  trailing = onPress && <Icon icon={ChevronRightIcon} size={18} />,
  ...containerProps
}) {
  const styles = useStyles();
  const {isNarrow} = useWindowSizeClass();
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} size={22} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isNarrow && accessory && (
          <View style={styles.accessory}>{accessory}</View>
        )}
      </View>
      {!isNarrow && accessory}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...containerProps}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  accessory: {alignSelf: 'flex-start', marginTop: spacing.sm},
}));
