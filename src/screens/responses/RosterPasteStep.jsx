import Clipboard from '@react-native-clipboard/clipboard';
import {useTranslation} from 'react-i18next';
import ClipboardIcon from 'react-native-heroicons/outline/ClipboardIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TextField from '../../components/TextField';
import TopBar from '../../components/TopBar';
import useIsOnline from '../../hooks/useIsOnline';
import {createStyles} from '../../theme';
import {showToast} from '../../utils/toast';
import OtherEventPicker from './OtherEventPicker';

function getTextError({error, data}, t) {
  if (error?.fieldErrors.text || error?.code === 'payload_too_large') {
    return t('import.tooMany');
  }
  return data?.entries.length === 0 ? t('import.noNames') : undefined;
}

/** Takes the pasted list. `previewRoster` is the mutation of `usePreviewRoster`. */
export default function RosterPasteStep({
  eventId,
  text,
  onChangeText,
  previewRoster,
}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  const textError = getTextError(previewRoster, t);

  const handlePaste = async () => {
    const pastedText = await Clipboard.getString();
    if (pastedText.trim() === '') {
      showToast(t('import.clipboardEmpty'), 'error');
    } else {
      onChangeText([text.trimEnd(), pastedText].filter(Boolean).join('\n'));
    }
  };

  const footer = (
    <Button
      label={t('continue')}
      isBusy={previewRoster.isPending}
      disabled={!isOnline}
      onPress={() => previewRoster.mutate({text})}
    />
  );

  return (
    <Screen header={<TopBar title={t('roster.title')} />} footer={footer}>
      <ScrollContent>
        <ErrorNotice error={textError ? null : previewRoster.error} />
        <AppText color="textSecondary">{t('import.intro')}</AppText>
        <Card>
          <TextField
            multiline
            label={t('import.label')}
            placeholder={t('import.placeholder')}
            hint={t('import.hint')}
            error={textError}
            value={text}
            onChangeText={onChangeText}
            autoCorrect={false}
            autoCapitalize="words"
            style={styles.input}
          />
          <Button
            variant="secondary"
            icon={ClipboardIcon}
            label={t('import.paste')}
            onPress={handlePaste}
          />
        </Card>
        <OtherEventPicker
          eventId={eventId}
          onChoose={sourceEventId => previewRoster.mutate({sourceEventId})}
        />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  input: {minHeight: 180},
}));
