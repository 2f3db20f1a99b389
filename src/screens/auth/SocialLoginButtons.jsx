import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import {useProviders, useSocialLogin} from '../../hooks/useAccount';
import useIsOnline from '../../hooks/useIsOnline';

/** A button for each provider that the server is configured with. */
export default function SocialLoginButtons() {
  const {t} = useTranslation('auth');
  const isOnline = useIsOnline();
  const {data: providers = []} = useProviders();
  const login = useSocialLogin();
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('or')}
      </AppText>
      <ErrorNotice error={login.error} />
      {Boolean(login.data) && (
        <Notice tone="danger" message={t(`socialRefusals.${login.data}`)} />
      )}
      {providers.map(provider => (
        <Button
          key={provider.id}
          variant="secondary"
          label={t('continueWith', {provider: provider.name})}
          isBusy={login.isPending && login.variables === provider.id}
          disabled={!isOnline}
          onPress={() => login.mutate(provider.id)}
        />
      ))}
    </>
  );
}
