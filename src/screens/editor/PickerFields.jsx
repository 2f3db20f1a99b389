import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import SelectField from '../../components/SelectField';
import usePlatform from '../../hooks/usePlatform';
import {
  formatDate,
  formatInstant,
  parseLocalDate,
  toDateString,
  toTimeString,
} from '../../utils/dates';

const END_OF_DAY = '23:59';

/** A SelectField that opens the system's picker; `picker` holds its props. */
function PickerField({picker, onOpen, onDismiss, ...fieldProps}) {
  const {DateTimePicker} = usePlatform();
  return (
    <>
      <SelectField
        {...fieldProps}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
      />
      {picker && (
        <DateTimePicker
          title={fieldProps.label}
          onDismiss={onDismiss}
          {...picker}
        />
      )}
    </>
  );
}

function SingleStepField({mode, initialDate, onPick, ...fieldProps}) {
  const [isOpen, setIsOpen] = useState(false);
  const handleConfirm = date => {
    setIsOpen(false);
    onPick(date);
  };
  return (
    <PickerField
      {...fieldProps}
      picker={isOpen && {mode, value: initialDate, onConfirm: handleConfirm}}
      onOpen={() => setIsOpen(true)}
      onDismiss={() => setIsOpen(false)}
    />
  );
}

/** `value` is `YYYY-MM-DD` or null. */
export function DateField({value, onChange, ...fieldProps}) {
  const {t} = useTranslation('editor');
  return (
    <SingleStepField
      {...fieldProps}
      mode="date"
      icon={CalendarIcon}
      value={value && formatDate(value, 'long', t)}
      initialDate={parseLocalDate(value ?? toDateString(new Date()))}
      onPick={date => onChange(toDateString(date))}
    />
  );
}

/** `value` is `HH:MM` or null; without one the picker opens at `initialTime`. */
export function TimeField({value, initialTime, onChange, ...fieldProps}) {
  const today = toDateString(new Date());
  return (
    <SingleStepField
      {...fieldProps}
      mode="time"
      icon={ClockIcon}
      value={value}
      initialDate={parseLocalDate(today, value ?? initialTime)}
      onPick={date => onChange(toTimeString(date))}
    />
  );
}

/** Picks a day up to `eventDate`, then a time. `value` is an instant or null. */
export function DeadlineField({value, eventDate, onChange, ...fieldProps}) {
  const {t} = useTranslation('editor');
  const [step, setStep] = useState(null);
  const deadline = value && new Date(value);

  function openDayStep() {
    const maximumDate = eventDate && parseLocalDate(eventDate, END_OF_DAY);
    setStep({
      mode: 'date',
      value: new Date(
        Math.min(deadline ?? Date.now(), maximumDate ?? Infinity),
      ),
      maximumDate: maximumDate ?? undefined,
    });
  }

  function handleConfirm(date) {
    if (step.mode === 'date') {
      const time = deadline ? toTimeString(deadline) : END_OF_DAY;
      setStep({mode: 'time', value: parseLocalDate(toDateString(date), time)});
    } else {
      const day = toDateString(step.value);
      setStep(null);
      onChange(parseLocalDate(day, toTimeString(date)).toISOString());
    }
  }

  return (
    <PickerField
      {...fieldProps}
      icon={CalendarIcon}
      value={value && formatInstant(value, t)}
      picker={step && {...step, onConfirm: handleConfirm}}
      onOpen={openDayStep}
      onDismiss={() => setStep(null)}
      onClear={() => onChange(null)}
    />
  );
}
