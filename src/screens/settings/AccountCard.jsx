import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import {useSignOut} from '../../hooks/useAccount';
import DisplayNameDialog from './DisplayNameDialog';

export default function AccountCard({user}) {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <ListCard>
        <ListRow icon={EnvelopeIcon} title={user.email} />
        <ListRow
          icon={UserIcon}
          title={user.displayName || t('addName')}
          subtitle={t('displayName.label')}
          onPress={() => setOpenDialog('displayName')}
        />
        <ListRow
          icon={ArrowRightStartOnRectangleIcon}
          title={t('signOut')}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon={TrashIcon}
          color="danger"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <DisplayNameDialog
        isOpen={openDialog === 'displayName'}
        title={t('yourName')}
        actionLabel={t('save')}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isOpen={openDialog === 'signOut'}
        icon={ArrowRightStartOnRectangleIcon}
        title={t('signOutTitle')}
        message={t('signOutMessage')}
        confirmLabel={t('signOut')}
        onConfirmed={() => signOut.mutate()}
        onClose={closeDialog}
      />
    </>
  );
}
