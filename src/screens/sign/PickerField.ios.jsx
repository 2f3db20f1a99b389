import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import ChevronUpDownIcon from 'react-native-heroicons/outline/ChevronUpDownIcon';
import Button from '../../components/Button';
import SelectField from '../../components/SelectField';
import Sheet from '../../components/Sheet';
import {createStyles} from '../../theme';

/** PickerField on iOS, where the picker is a tall wheel that needs a sheet. */
export default function PickerField({label, value, options, error, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const [isOpen, setIsOpen] = useState(false);
  const selectedValue = options.includes(value) ? value : '';
  const handleClose = () => setIsOpen(false);
  return (
    <>
      <SelectField
        label={label}
        value={selectedValue}
        placeholder={t('choose')}
        icon={ChevronUpDownIcon}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        title={label}
        footer={<Button label={t('done')} onPress={handleClose} />}
        onClose={handleClose}>
        <Picker
          accessibilityLabel={label}
          selectedValue={selectedValue}
          numberOfLines={2}
          itemStyle={styles.item}
          onValueChange={option => onChange(option)}>
          <Picker.Item label={t('choose')} value="" />
          {options.map(option => (
            <Picker.Item key={option} label={option} value={option} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({colors, typography}) => ({
  item: {fontSize: typography.heading.fontSize, color: colors.text},
}));
