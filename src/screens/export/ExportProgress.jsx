import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import AppText from '../../components/AppText';
import {createStyles, useTheme} from '../../theme';

// The share of the bar, in percent, at which loading starts and ends.
const LOADING_START = 10;
const LOADING_END = 80;

function describeProgress({isConverting, loadedCount, totalCount}, t) {
  if (isConverting) {
    return {label: t('progress.converting'), percentage: LOADING_END};
  }
  if (!totalCount) {
    return {label: t('progress.loading'), percentage: LOADING_START};
  }
  return {
    label: t('progress.loadingForms', {loadedCount, totalCount}),
    percentage:
      LOADING_START +
      Math.round(((LOADING_END - LOADING_START) * loadedCount) / totalCount),
  };
}

export default function ExportProgress({progress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation('export');
  const {label, percentage} = describeProgress(progress, t);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${percentage}%`}]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  progress: {gap: spacing.sm, paddingBottom: spacing.xs},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  track: {borderRadius: radii.pill, backgroundColor: colors.surfaceMuted},
  bar: {height: 8, borderRadius: radii.pill, backgroundColor: colors.primary},
}));
