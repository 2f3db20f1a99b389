import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import TextLink from '../../components/TextLink';
import {eventForgotten} from '../../store/guardianSlice';
import ForgetDialog from './ForgetDialog';

/** Removes one event's receipts and drafts from the device, once confirmed. */
export default function ForgetLink({code, isVisible}) {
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
          label={t('forget.event.open')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <ForgetDialog
        scope="event"
        isOpen={isDialogOpen}
        onConfirm={() => dispatch(eventForgotten(code))}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
