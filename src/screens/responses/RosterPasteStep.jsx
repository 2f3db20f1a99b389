import Clipboard from '@react-native-clipboard/clipboard';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ClipboardIcon from 'react-native-heroicons/outline/ClipboardIcon';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import MenuSheet from '../../components/MenuSheet';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TextField from '../../components/TextField';
import TopBar from '../../components/TopBar';
import {useEvents} from '../../hooks/useEvents';
import useIsOnline from '../../hooks/useIsOnline';
import {createStyles} from '../../theme';
import {formatDate} from '../../utils/dates';
import {showToast} from '../../utils/toast';

function getTextError({error, data}, t) {
  if (error?.fieldErrors.text || error?.code === 'payload_too_large') {
    return t('import.tooMany');
  }
  return data?.entries.length === 0 ? t('import.noNames') : undefined;
}

/** Offers the rosters of the organizer's other events, when there are any. */
function OtherEventPicker({eventId, onChoose}) {
  const {t} = useTranslation('responses');
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const {data: events = []} = useEvents();
  const items = events
    .filter(event => event.id !== eventId && event.rosterCount > 0)
    .map(event => ({
      id: event.id,
      label: event.title || t('untitledEvent'),
      subtitle: [
        t('roster.nameCount', {count: event.rosterCount}),
        event.date && formatDate(event.date, 'medium', t),
      ]
        .filter(Boolean)
        .join(' · '),
      onPress: () => onChoose(event.id),
    }));
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ListRow
          icon={DocumentDuplicateIcon}
          title={t('import.fromEvent')}
          disabled={!isOnline}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <MenuSheet
        isOpen={isOpen}
        title={t('import.fromEvent')}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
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
