import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import {createStyles} from '../../theme';
import {FORM_STEPS} from '../../utils/submission';

function StepProgress({stepIndex}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  return (
    <View
      accessible
      role="img"
      aria-label={t('step', {number: stepIndex + 1, total: FORM_STEPS.length})}
      style={styles.progress}>
      {FORM_STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.segment, index <= stepIndex && styles.reached]}
        />
      ))}
    </View>
  );
}

/** The screen around one step; `form` is the result of `useFormStep`. */
export default function StepLayout({form, footer, children}) {
  const {t} = useTranslation('sign');
  const header = (
    <TopBar title={t(`${form.step}.title`)}>
      <StepProgress stepIndex={FORM_STEPS.indexOf(form.step)} />
    </TopBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent ref={form.scrollRef}>{children}</ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  progress: {flexDirection: 'row', gap: 6, marginTop: 2},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  reached: {backgroundColor: colors.accent},
}));
