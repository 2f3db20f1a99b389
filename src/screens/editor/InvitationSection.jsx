import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Field from '../../components/Field';
import IconButton from '../../components/IconButton';
import InviteImage from '../../components/InviteImage';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import {useIsFileMissing, usePickPhoto} from '../../hooks/useInvitationPhoto';
import {useInviteImage} from '../../hooks/useMedia';
import usePlatform from '../../hooks/usePlatform';
import {createStyles} from '../../theme';

/** The key, under `invitation.problems`, of why the last pick gave no photo. */
function getPickProblem({isError, data, variables: source}) {
  if (isError) {
    return 'unreadable';
  }
  if (data?.status === 'denied') {
    return source === 'camera' ? 'cameraDenied' : 'libraryDenied';
  }
  if (data?.status === 'unavailable') {
    return 'cameraUnavailable';
  }
  return data?.mayBeDenied ? 'cameraMayBeDenied' : null;
}

function PickProblemNotice({pickPhoto}) {
  const {t} = useTranslation('editor');
  const {openSettings} = usePlatform();
  const problem = getPickProblem(pickPhoto);
  if (!problem) {
    return null;
  }
  const {status, mayBeDenied} = pickPhoto.data ?? {};
  return (
    <Notice
      tone={mayBeDenied ? 'neutral' : 'warning'}
      message={t(`invitation.problems.${problem}`)}
      action={
        (status === 'denied' || mayBeDenied) && {
          label: t('openSettings'),
          onPress: openSettings,
        }
      }
    />
  );
}

export default function InvitationSection({eventId, form}) {
  const styles = useStyles();
  const {t} = useTranslation('editor');
  const pickPhoto = usePickPhoto(eventId);
  const {key, uri} = form.values.invitation;
  const isFileMissing = useIsFileMissing(uri);
  const localUri = isFileMissing ? null : uri;
  const storedImage = useInviteImage(eventId, localUri ? null : key);
  const hasInvitation = Boolean(key || uri);
  const error =
    isFileMissing && !key
      ? t('fieldErrors.invalid_media')
      : form.getError('inviteImageKey');
  const setPhoto = photoUri =>
    form.setValue('invitation', {key: null, uri: photoUri});

  const getSourceProps = source => ({
    variant: 'secondary',
    label: t(`invitation.${source}`),
    isBusy: pickPhoto.isPending && pickPhoto.variables === source,
    disabled: pickPhoto.isPending && pickPhoto.variables !== source,
    onPress: () => {
      Keyboard.dismiss();
      pickPhoto.mutate(source, {
        onSuccess: result => result.uri && setPhoto(result.uri),
      });
    },
  });

  return (
    <Section title={t('fields.invitation')}>
      <Card>
        <Field error={error}>
          {hasInvitation ? (
            <View>
              <InviteImage
                uri={localUri ?? storedImage.data}
                style={styles.image}
              />
              <View style={styles.removeButton}>
                <IconButton
                  variant="header"
                  icon={TrashIcon}
                  label={t('invitation.remove')}
                  onPress={() => setPhoto(null)}
                />
              </View>
            </View>
          ) : (
            <AppText variant="secondary" color="textSecondary">
              {t('invitation.hint')}
            </AppText>
          )}
        </Field>
        <PickProblemNotice pickPhoto={pickPhoto} />
        <Columns minColumnWidth={120}>
          <Button icon={PhotoIcon} {...getSourceProps('library')} />
          <Button icon={CameraIcon} {...getSourceProps('camera')} />
        </Columns>
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  image: {borderRadius: radii.button},
  removeButton: {position: 'absolute', top: spacing.sm, right: spacing.sm},
}));
