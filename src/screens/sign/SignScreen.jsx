import Clipboard from '@react-native-clipboard/clipboard';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import ClipboardIcon from 'react-native-heroicons/outline/ClipboardIcon';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';
import TextField from '../../components/TextField';
import {createStyles} from '../../theme';
import {parseEventCode} from '../../utils/eventCode';
import RecentEvents from './RecentEvents';

// A code with a space or a hyphen; longer text is a link or a message.
const MAX_TYPED_CODE_LENGTH = 7;

export default function SignScreen({navigation, route}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const [text, setText] = useState('');
  const [errorKey, setErrorKey] = useState(null);
  const linkedCode = route.params?.code;
  const isCodeLength = text !== '' && text.length <= MAX_TYPED_CODE_LENGTH;

  const openEvent = code => {
    Keyboard.dismiss();
    setErrorKey(null);
    navigation.navigate('PublicEvent', {code});
  };

  const openText = (input, failureKey) => {
    const code = parseEventCode(input);
    if (code) {
      setText(code);
      openEvent(code);
    } else {
      setErrorKey(failureKey);
    }
  };

  const openLink = useEffectEvent(code => {
    // Cleared, so that the same link opens the event again.
    navigation.setParams({code: undefined});
    openText(code, 'lookup.invalidLink');
  });

  useEffect(() => {
    if (linkedCode) {
      openLink(linkedCode);
    }
  }, [linkedCode]);

  const handleChangeText = newText => {
    const isPasted = newText.length > MAX_TYPED_CODE_LENGTH;
    setText((isPasted && parseEventCode(newText)) || newText);
    setErrorKey(null);
  };
  const handleOpen = () =>
    openText(text, text.trim() ? 'lookup.invalid' : 'lookup.required');
  const handlePaste = async () =>
    openText(await Clipboard.getString(), 'lookup.nothingToPaste');

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.Sign')} subtitle={t('lookup.subtitle')} />
      }>
      <ScrollContent>
        <Card>
          <TextField
            isLabelHidden
            label={t('lookup.label')}
            placeholder={t('lookup.label')}
            value={text}
            error={errorKey && t(errorKey)}
            onChangeText={handleChangeText}
            onSubmitEditing={handleOpen}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            maxFontSizeMultiplier={1.4}
            style={[styles.input, isCodeLength && styles.code]}
          />
          <Columns minColumnWidth={110}>
            <Button
              variant="secondary"
              icon={ClipboardIcon}
              label={t('lookup.paste')}
              onPress={handlePaste}
            />
            <Button label={t('lookup.open')} onPress={handleOpen} />
          </Columns>
        </Card>
        <RecentEvents onOpen={openEvent} onCleared={() => setText('')} />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({typography}) => ({
  input: {minHeight: 58, textAlign: 'center'},
  code: {
    fontSize: typography.code.fontSize,
    fontWeight: typography.code.fontWeight,
    letterSpacing: typography.code.letterSpacing,
  },
}));
