import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import ErrorNotice from '../../components/ErrorNotice';
import IconCircle from '../../components/IconCircle';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TextField from '../../components/TextField';
import TopBar from '../../components/TopBar';
import {useDeleteAccount, useUser} from '../../hooks/useAccount';
import {useEvents} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {getFieldErrorMessage} from '../../utils/errorMessages';

export default function DeleteAccountScreen() {
  const {t} = useTranslation('settings');
  const isOnline = useIsOnline();
  const user = useUser();
  const {data: events} = useEvents();
  const deleteAccount = useDeleteAccount();
  const [email, setEmail] = useState('');
  const fieldError = deleteAccount.error?.fieldErrors?.confirmationEmail;

  return (
    <Screen
      header={<TopBar title={t('deleteAccount')} />}
      footer={
        <>
          <ErrorNotice error={fieldError ? null : deleteAccount.error} />
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            isBusy={deleteAccount.isPending}
            disabled={!isOnline || email.trim() === ''}
            onPress={() => deleteAccount.mutate(email)}
          />
        </>
      }>
      <ScrollContent>
        <Card>
          <IconCircle icon={TrashIcon} tone="danger" size={48} />
          <AppText role="heading" variant="heading">
            {t('deletion.title')}
          </AppText>
          <AppText color="textSecondary">{t('deletion.message')}</AppText>
          {events && (
            <>
              <Divider />
              <DetailRow label={t('deletion.events')} value={events.length} />
              <DetailRow
                label={t('deletion.signedForms')}
                value={events.reduce(
                  (total, event) => total + event.responseCount,
                  0,
                )}
              />
            </>
          )}
        </Card>
        <Card>
          <TextField
            label={t('deletion.label')}
            hint={user?.email}
            error={getFieldErrorMessage(fieldError, t)}
            value={email}
            onChangeText={setEmail}
            inputMode="email"
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
