import NativePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import {useTheme} from '../theme';

export default function DateTimePicker({
  mode,
  value,
  maximumDate,
  title,
  onConfirm,
  onDismiss,
}) {
  const {t, i18n} = useTranslation();
  const {colors, scheme} = useTheme();
  // The picker fires no event for the date that it opens on, nor for its limit.
  const [changedDate, setChangedDate] = useState(null);
  const date = new Date(
    Math.min(changedDate ?? value, maximumDate ?? Infinity),
  );

  function handleDone() {
    setChangedDate(null);
    onConfirm(date);
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common:done')} onPress={handleDone} />}>
      <NativePicker
        key={mode}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        maximumDate={maximumDate}
        locale={i18n.language}
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(event, nextDate) => setChangedDate(nextDate)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
