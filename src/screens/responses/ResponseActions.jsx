import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import useDialog from '../../hooks/useDialog';
import useIsOnline from '../../hooks/useIsOnline';
import {useEraseResponse} from '../../hooks/useResponses';
import {showToast} from '../../utils/toast';
import MutationDialog from './MutationDialog';
import VoidDialog from './VoidDialog';

/** The participant and Void for a valid response, and Erase for a void one. */
export default function ResponseActions({response, onOpenParticipant}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const voidDialog = useDialog();
  const eraseDialog = useDialog();
  const eraseResponse = useEraseResponse(response.eventId, {
    onSuccess: () => {
      eraseDialog.close();
      navigation.goBack();
      showToast(t('erasure.done'));
    },
  });
  const isVoid = response.status === 'void';
  const action = isVoid ? 'erasure' : 'voiding';
  return (
    <>
      <ListCard>
        {!isVoid && (
          <ListRow
            icon={UserIcon}
            title={t('participant.title')}
            subtitle={t('detail.participantHint')}
            onPress={onOpenParticipant}
          />
        )}
        <ListRow
          icon={isVoid ? TrashIcon : NoSymbolIcon}
          color="danger"
          title={t(`${action}.action`)}
          subtitle={t(`${action}.hint`)}
          disabled={!isOnline}
          onPress={isVoid ? eraseDialog.open : voidDialog.open}
        />
      </ListCard>
      <VoidDialog
        isOpen={voidDialog.isOpen}
        response={response}
        onClose={voidDialog.close}
      />
      <MutationDialog
        isOpen={eraseDialog.isOpen}
        icon={TrashIcon}
        tone="danger"
        title={t('erasure.title')}
        message={t('erasure.message', {name: response.participantName})}
        mutation={eraseResponse}
        variables={response.id}
        actionLabel={t('erasure.confirm')}
        onClose={eraseDialog.close}
      />
    </>
  );
}
