import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import TextLink from '../../components/TextLink';
import {createStyles} from '../../theme';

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

export default function ExportProgress({progress, onCancel}) {
  const styles = useStyles();
  const {t} = useTranslation('export');
  const {label, percentage} = describeProgress(progress, t);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-live="polite"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}>
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.bar, {width: `${percentage}%`}]} />
        </View>
      </View>
      <TextLink label={t('cancel')} onPress={onCancel} />
    </View>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  progress: {flex: 1, gap: spacing.sm},
  track: {borderRadius: radii.pill, backgroundColor: colors.surfaceMuted},
  bar: {height: 8, borderRadius: radii.pill, backgroundColor: colors.primary},
}));
