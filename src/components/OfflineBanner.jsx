import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import useIsOnline from '../hooks/useIsOnline';
import {createStyles} from '../theme';
import {formatRecentInstant} from '../utils/dates';
import AppText from './AppText';
import Icon from './Icon';

/** Shown only while offline; `updatedAt` is when the screen's data was fetched. */
export default function OfflineBanner({updatedAt}) {
  const styles = useStyles();
  const {t} = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={SignalSlashIcon} color="warning" size={18} />
      <AppText variant="label" color="warning" style={styles.title}>
        {t('noConnection')}
      </AppText>
      {Boolean(updatedAt) && (
        <AppText variant="secondary" color="warning">
          {t('updatedAt', {time: formatRecentInstant(updatedAt, t)})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.warningSoft,
  },
  title: {flexGrow: 1},
}));
