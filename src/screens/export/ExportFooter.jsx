import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions} from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/ArrowUpOnSquareIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useIsOnline from '../../hooks/useIsOnline';
import {createStyles} from '../../theme';
import {getExportErrorMessage} from './exportErrors';
import ExportProgress from './ExportProgress';

// At large text sizes a notice scrolls, so that the form above it stays usable.
const MAX_NOTICE_HEIGHT_RATIO = 0.3;

function describeFailure(error, partNumber, t) {
  const isSplitAfterTimeout = error.code === 'conversion_timeout' && partNumber;
  return {
    tone: 'danger',
    title: t('failed'),
    message: isSplitAfterTimeout
      ? t('parts.timeout')
      : getExportErrorMessage(error, t),
  };
}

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
  const styles = useStyles();
  const {t} = useTranslation('export');
  const {height} = useWindowDimensions();
  const isOnline = useIsOnline();
  const error = blocker ? null : job.error;
  const notice = error ? describeFailure(error, partNumber, t) : blocker;
  return (
    <>
      {job.isPending && (
        <ExportProgress progress={job.progress} onCancel={job.cancel} />
      )}
      {notice && (
        <ScrollView
          persistentScrollbar
          style={[
            styles.notice,
            {maxHeight: height * MAX_NOTICE_HEIGHT_RATIO},
          ]}>
          <Notice {...notice} />
        </ScrollView>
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

const useStyles = createStyles(({radii}) => ({
  notice: {flexGrow: 0, borderRadius: radii.button},
}));
