import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ChoiceRow from '../../components/ChoiceRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import Divider from '../../components/Divider';
import {showToast} from '../../utils/toast';

/** The choice between the organizer's input and a newer revision. */
export default function VersionDialog({isOpen, draft, onClose}) {
  const {t} = useTranslation('editor');
  const [choice, setChoice] = useState('merge');
  const fieldNames = (draft.newerFields ?? []).map(field =>
    t(`fields.${field}`),
  );

  function handleConfirmed() {
    if (!draft.newerFields) {
      return;
    }
    if (choice === 'merge') {
      draft.mergeNewerEvent();
      showToast(t('version.merged'));
    } else {
      draft.discardChanges();
    }
  }

  const renderChoice = name => (
    <ChoiceRow
      title={t(`version.${name}.title`)}
      subtitle={t(`version.${name}.subtitle`)}
      isChecked={choice === name}
      onPress={() => setChoice(name)}
    />
  );

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('version.title')}
      message={
        fieldNames.length > 0 &&
        t('version.changedFields', {fields: fieldNames.join(', ')})
      }
      confirmLabel={t('continue')}
      onClose={onClose}
      onConfirmed={handleConfirmed}>
      <View role="radiogroup" aria-label={t('version.choose')}>
        {renderChoice('merge')}
        <Divider />
        {renderChoice('discard')}
      </View>
    </ConfirmDialog>
  );
}
