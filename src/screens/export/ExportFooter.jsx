import {useTranslation} from 'react-i18next';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/ArrowUpOnSquareIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useIsOnline from '../../hooks/useIsOnline';
import {getExportErrorMessage} from './exportErrors';
import ExportProgress from './ExportProgress';

function describeAction({type, partNumber, error}, t) {
  if (partNumber) {
    return {icon: EyeIcon, label: t('parts.preview', {partNumber})};
  }
  if (error) {
    return {icon: ArrowPathIcon, label: t('retry')};
  }
  return type === 'spreadsheet'
    ? {icon: ArrowUpOnSquareIcon, label: t('shareSpreadsheet')}
    : {icon: EyeIcon, label: t('previewPdf')};
}

/**
 * The main action, with the running `job`'s progress or failure. `blocker` is
 * the Notice props that explain why nothing can be exported.
 */
export default function ExportFooter({
  job,
  type,
  partNumber,
  blocker,
  onStart,
}) {
  const {t} = useTranslation('export');
  const isOnline = useIsOnline();
  const error = blocker ? null : job.error;
  const isSplitAfterTimeout =
    error?.code === 'conversion_timeout' && partNumber;
  return (
    <>
      {job.isPending && (
        <ExportProgress progress={job.progress} onCancel={job.cancel} />
      )}
      {blocker && <Notice {...blocker} />}
      {error && (
        <Notice
          tone="danger"
          title={t('failed')}
          message={
            isSplitAfterTimeout
              ? t('parts.timeout')
              : getExportErrorMessage(error, t)
          }
        />
      )}
      <Button
        {...describeAction({type, partNumber, error}, t)}
        isBusy={job.isPending}
        disabled={!isOnline || Boolean(blocker)}
        onPress={onStart}
      />
    </>
  );
}
