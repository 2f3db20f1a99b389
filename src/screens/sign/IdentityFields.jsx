import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import Section from '../../components/Section';
import TextField from '../../components/TextField';
import {maskPhone} from './maskPhone';
import {getFormErrorMessage} from './messages';
import PickerField from './PickerField';

/**
 * The guardian's and the participant's fields. With `isPaper` the organizer is
 * typing, so the phone is optional and nothing is autofilled.
 */
export default function IdentityFields({
  event,
  values,
  fieldErrors,
  onChange,
  isPaper = false,
}) {
  const {t} = useTranslation('sign');
  const phoneRef = useRef(null);
  const participantRef = useRef(null);
  const getFieldProps = path => ({
    label: t(`${isPaper ? 'paper' : 'identity'}.${path}`),
    value: values[path],
    error: getFormErrorMessage(fieldErrors, path, t),
  });

  return (
    <>
      <Section title={t('guardian')}>
        <Card>
          <TextField
            {...getFieldProps('guardianName')}
            onChangeText={text => onChange('guardianName', text)}
            onSubmitEditing={() => phoneRef.current.focus()}
            autoComplete={isPaper ? 'off' : 'name'}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
          />
          <TextField
            ref={phoneRef}
            {...getFieldProps('guardianPhone')}
            placeholder="(00) 00000-0000"
            onChangeText={text => onChange('guardianPhone', maskPhone(text))}
            onSubmitEditing={() => participantRef.current.focus()}
            inputMode="tel"
            autoComplete={isPaper ? 'off' : 'tel'}
            enterKeyHint="next"
            submitBehavior="submit"
          />
        </Card>
      </Section>
      <Section title={t('participant')}>
        <Card>
          <TextField
            ref={participantRef}
            {...getFieldProps('participantName')}
            onChangeText={text => onChange('participantName', text)}
            autoComplete="off"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          {event.classes.length > 0 && (
            <PickerField
              {...getFieldProps('className')}
              options={event.classes}
              onChange={className => onChange('className', className)}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
