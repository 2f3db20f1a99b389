import ChoiceRow from '../../components/ChoiceRow';
import Sheet from '../../components/Sheet';

/** A single choice among `{value, label}` options; choosing closes the sheet. */
export default function OptionSheet({options, value, onChange, ...sheetProps}) {
  return (
    <Sheet {...sheetProps}>
      {options.map(option => (
        <ChoiceRow
          key={option.value}
          title={option.label}
          isChecked={option.value === value}
          onPress={() => {
            onChange(option.value);
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
