import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import ErrorNotice from '../../components/ErrorNotice';
import {useIsPickingPhoto} from '../../hooks/useInvitationPhoto';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import useIsOnline from '../../hooks/useIsOnline';

/** Save and Publish, beneath the failure of the last attempt. */
export default function EditorFooter({saveFlow}) {
  const {t} = useTranslation('editor');
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPickingPhoto = useIsPickingPhoto();
  const {mutation, isPublished, submit} = saveFlow;
  const {error, isPending} = mutation;
  const isPublishing = Boolean(mutation.variables?.shouldPublish);
  const hasFailed = Boolean(error) && !error.newerEvent;
  const canSubmit = isOnline && !isPickingPhoto;
  const canRetry = canSubmit && error?.code !== 'validation_failed';
  const failureTitle = isPublishing ? 'failures.publish' : 'failures.save';

  const getButtonProps = shouldPublish => ({
    isBusy: isPending && isPublishing === shouldPublish,
    disabled: !canSubmit || (isPending && isPublishing !== shouldPublish),
    onPress: () => submit({shouldPublish}),
  });

  return (
    <>
      {hasFailed && !isKeyboardVisible && (
        <ErrorNotice
          error={error}
          title={t(error.isUploadFailure ? 'failures.upload' : failureTitle)}
          onRetry={canRetry && (() => submit({shouldPublish: isPublishing}))}
        />
      )}
      <Columns minColumnWidth={76}>
        <Button
          variant={isPublished ? 'primary' : 'secondary'}
          label={t('save')}
          {...getButtonProps(false)}
        />
        {!isPublished && (
          <Button label={t('publish')} {...getButtonProps(true)} />
        )}
      </Columns>
    </>
  );
}
