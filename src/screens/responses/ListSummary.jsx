import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import useIsOnline from '../../hooks/useIsOnline';
import useMinuteTick from '../../hooks/useMinuteTick';
import {createStyles} from '../../theme';
import {formatRecentInstant} from '../../utils/dates';

const JUST_NOW_MS = 60000;

/** The count above a list and its update time, which offline the banner shows. */
export default function ListSummary({text, updatedAt}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  useMinuteTick();
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.count}>
        <AppText variant="label">{text}</AppText>
      </View>
      {isOnline && (
        <AppText variant="secondary" color="textSecondary">
          {Date.now() - updatedAt < JUST_NOW_MS
            ? t('updatedJustNow')
            : t('updatedAt', {time: formatRecentInstant(updatedAt, t)})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  count: {flexShrink: 1},
}));
