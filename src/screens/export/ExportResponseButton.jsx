import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DocumentArrowDownIcon from 'react-native-heroicons/outline/DocumentArrowDownIcon';
import Button from '../../components/Button';
import useExport from '../../hooks/useExport';
import useIsOnline from '../../hooks/useIsOnline';
import {showToast} from '../../utils/toast';
import {getExportErrorMessage} from './exportErrors';

/** Exports one signed form and previews it. A void response has no button. */
export default function ExportResponseButton({event, response}) {
  const {t} = useTranslation('export');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {start, isPending} = useExport(event.id, {
    onPdfReady: ({type}) =>
      navigation.navigate('PdfPreview', {eventId: event.id, type}),
    onError: error => showToast(getExportErrorMessage(error, t), 'error'),
  });
  if (response.status !== 'valid') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon={DocumentArrowDownIcon}
      label={t('exportResponse')}
      isBusy={isPending}
      disabled={!isOnline}
      onPress={() => start({type: 'signedForm', responseIds: [response.id]})}
    />
  );
}
