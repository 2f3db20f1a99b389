import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import EnvelopeOpenIcon from 'react-native-heroicons/outline/EnvelopeOpenIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import IconCircle from '../../components/IconCircle';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TextLink from '../../components/TextLink';
import TopBar from '../../components/TopBar';
import {
  useRequestSignInCode,
  useVerifySignInCode,
} from '../../hooks/useAccount';
import useIsOnline from '../../hooks/useIsOnline';
import {createStyles} from '../../theme';
import {getFieldErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';
import CodeInput, {CODE_LENGTH} from './CodeInput';

// The server sends an address at most one code a minute.
const RESEND_INTERVAL_MS = 60000;

function ResendLink({email}) {
  const styles = useStyles();
  const {t} = useTranslation('auth');
  const isOnline = useIsOnline();
  const requestCode = useRequestSignInCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const handleResend = () =>
    requestCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        setNow(Date.now());
        showToast(t('code.resent'));
      },
    });

  const seconds = Math.ceil((sentAt + RESEND_INTERVAL_MS - now) / 1000);
  return (
    <>
      <ErrorNotice error={requestCode.error} />
      <View style={styles.resend}>
        {seconds > 0 ? (
          <AppText variant="secondary" color="textSecondary">
            {t('code.resendIn', {seconds})}
          </AppText>
        ) : (
          <TextLink
            label={t('code.resend')}
            disabled={!isOnline || requestCode.isPending}
            onPress={handleResend}
          />
        )}
      </View>
    </>
  );
}

export default function SignInCodeScreen({route}) {
  const {email} = route.params;
  const styles = useStyles();
  const {t} = useTranslation('auth');
  const isOnline = useIsOnline();
  const verifyCode = useVerifySignInCode();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState(null);

  const submitCode = value => {
    if (value.length < CODE_LENGTH) {
      setCodeError(t('code.incomplete'));
      return;
    }
    verifyCode.mutate(
      {email, code: value},
      {
        onError: error => {
          if (error.code === 'validation_failed') {
            setCode('');
            setCodeError(getFieldErrorMessage('invalid_code', t));
          }
        },
      },
    );
  };

  const handleChange = value => {
    setCode(value);
    setCodeError(null);
    const isNewlyComplete = value.length === CODE_LENGTH && value !== code;
    if (isNewlyComplete && isOnline && !verifyCode.isPending) {
      submitCode(value);
    }
  };

  return (
    <Screen
      header={<TopBar title={t('code.title')} />}
      footer={
        <Button
          label={t('code.signIn')}
          isBusy={verifyCode.isPending}
          disabled={!isOnline}
          onPress={() => submitCode(code)}
        />
      }>
      <ScrollContent style={styles.content}>
        <View style={styles.recipient}>
          <IconCircle icon={EnvelopeOpenIcon} size={56} />
          <View style={styles.recipientText}>
            <AppText color="textSecondary">{t('code.sentTo')}</AppText>
            <AppText variant="bodyStrong">{email}</AppText>
          </View>
        </View>
        <CodeInput
          label={t('code.label')}
          hint={t('code.hint')}
          error={codeError}
          value={code}
          onChange={handleChange}
        />
        {verifyCode.error?.code !== 'validation_failed' && (
          <ErrorNotice error={verifyCode.error} />
        )}
        <ResendLink email={email} />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({spacing, touchTarget}) => ({
  content: {gap: spacing.lg, paddingTop: spacing.xl},
  recipient: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  recipientText: {flex: 1},
  resend: {
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
