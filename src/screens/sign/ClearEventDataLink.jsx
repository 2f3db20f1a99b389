import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import TextLink from '../../components/TextLink';
import {eventDataCleared} from '../../store/guardianSlice';
import ClearDataDialog from './ClearDataDialog';

/** Removes one event's receipts and drafts from the device, once confirmed. */
export default function ClearEventDataLink({code, isVisible}) {
  const {t} = useTranslation('sign');
  const dispatch = useDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {isVisible && (
        <TextLink
          variant="secondary"
          color="textSecondary"
          align="center"
          label={t('clearData.event.open')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <ClearDataDialog
        scope="event"
        isOpen={isDialogOpen}
        onConfirm={() => dispatch(eventDataCleared(code))}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
