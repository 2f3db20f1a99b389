import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';

/** Asks before the screen is left while `hasInput`. */
export default function DiscardDialog({hasInput}) {
  const {t} = useTranslation('sign');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const confirmedAction = useRef(null);
  usePreventRemove(hasInput, ({data}) => setBlockedAction(data.action));
  return (
    <Dialog
      isOpen={blockedAction !== null}
      title={t('paper.discardTitle')}
      message={t('paper.discardMessage')}
      cancelLabel={t('paper.keepEditing')}
      action={{
        variant: 'danger',
        label: t('paper.discard'),
        onPress: () => {
          confirmedAction.current = blockedAction;
          setBlockedAction(null);
        },
      }}
      onClose={() => setBlockedAction(null)}
      onClosed={() =>
        confirmedAction.current && navigation.dispatch(confirmedAction.current)
      }
    />
  );
}
