import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import {useDispatch, useSelector} from 'react-redux';
import {object, string} from 'yup';
import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Header from '../../components/Header';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TextField from '../../components/TextField';
import TextLink from '../../components/TextLink';
import {useRequestSignInCode} from '../../hooks/useAccount';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import useIsOnline from '../../hooks/useIsOnline';
import useWindowSizeClass from '../../hooks/useWindowSizeClass';
import {signInSkipped} from '../../store/sessionSlice';
import {createStyles} from '../../theme';
import {getFieldErrorMessage} from '../../utils/errorMessages';
import SocialLoginButtons from './SocialLoginButtons';

const validationSchema = object({
  email: string()
    .trim()
    .required('required')
    .matches(/^\S+@\S+\.\S+$/, {
      message: 'invalid_email',
      excludeEmptyString: true,
    }),
});

function Hero() {
  const styles = useStyles();
  const {t} = useTranslation('auth');
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {isShort} = useWindowSizeClass();
  const isCompact = isKeyboardVisible || isShort;
  return (
    <Header patternRowCount={9}>
      <View style={[styles.hero, !isCompact && {minHeight: height * 0.33}]}>
        {!isKeyboardVisible && <BrandMark size={isCompact ? 48 : 64} />}
        <AppText
          role="heading"
          variant="display"
          color="onHeader"
          maxFontSizeMultiplier={1.3}>
          {t('appName')}
        </AppText>
        {!isKeyboardVisible && (
          <AppText
            color="onHeaderSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}>
            {t('tagline')}
          </AppText>
        )}
      </View>
    </Header>
  );
}

export default function SignInScreen({navigation}) {
  const styles = useStyles();
  const {t} = useTranslation('auth');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const expiredEmail = useSelector(state => state.session.expiredEmail);
  const requestCode = useRequestSignInCode();

  const openCodeScreen = email => navigation.navigate('SignInCode', {email});
  const form = useFormik({
    initialValues: {email: expiredEmail ?? ''},
    validationSchema,
    onSubmit: values => {
      // A screen that mounts under an open keyboard gets no event to avoid it.
      Keyboard.dismiss();
      const email = values.email.trim().toLowerCase();
      requestCode.mutate(email, {
        onSuccess: () => openCodeScreen(email),
        onError: error => form.setErrors(error.fieldErrors),
      });
    },
  });
  const emailError = form.submitCount > 0 ? form.errors.email : undefined;

  const handleSkip = () => {
    dispatch(signInSkipped());
    navigation.reset({routes: [{name: 'Tabs'}]});
  };

  return (
    <Screen header={<Hero />}>
      <ScrollContent style={styles.content}>
        {expiredEmail !== null && (
          <Notice title={t('sessionExpired')} message={t('draftKept')} />
        )}
        <TextField
          label={t('email')}
          placeholder={t('emailPlaceholder')}
          icon={EnvelopeIcon}
          value={form.values.email}
          error={getFieldErrorMessage(emailError, t)}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={() => isOnline && form.submitForm()}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        {!requestCode.error?.fieldErrors.email && (
          <ErrorNotice error={requestCode.error} />
        )}
        {requestCode.error?.code === 'rate_limited' && (
          <Button
            variant="secondary"
            label={t('hasCode')}
            onPress={() => openCodeScreen(requestCode.variables)}
          />
        )}
        <Button
          label={t('sendCode')}
          isBusy={requestCode.isPending}
          disabled={!isOnline}
          onPress={form.submitForm}
        />
        <SocialLoginButtons />
        <View style={styles.skip}>
          <TextLink
            variant="bodyStrong"
            align="center"
            label={t('continueWithoutAccount')}
            onPress={handleSkip}
          />
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('guardiansNeedNoAccount')}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  hero: {alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  content: {paddingHorizontal: spacing.xl, paddingTop: spacing.xl},
  skip: {alignItems: 'center', marginTop: spacing.lg},
}));
