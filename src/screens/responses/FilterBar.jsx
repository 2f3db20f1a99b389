import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import Chip from '../../components/Chip';
import {createStyles} from '../../theme';
import {listFilterOptions} from './filterResponses';
import OptionSheet from './OptionSheet';

const ANSWERS = ['authorized', 'declined', 'void'];

function FilterChip({field, options, value, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`filters.${field}`);
  const selectedLabel = options.find(option => option.value === value)?.label;
  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        aria-label={selectedLabel ? `${title}: ${selectedLabel}` : title}
        isSelected={value !== null}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={[{value: null, label: t(`filters.all.${field}`)}, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The answer, transport and class filters; one without options is omitted. */
export default function FilterBar({event, responses, filters, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const {kind, transportOptions, classes} = event;
  const optionsByField = useMemo(
    () => ({
      answer: ANSWERS.map(value => ({
        value,
        label: t(`answers.${value}`, {context: kind}),
      })),
      transport: listFilterOptions('transport', transportOptions, responses),
      className: listFilterOptions('className', classes, responses),
    }),
    [kind, transportOptions, classes, responses, t],
  );
  return (
    <View style={styles.row}>
      {Object.entries(optionsByField).map(([field, options]) => (
        <FilterChip
          key={field}
          field={field}
          options={options}
          value={filters[field]}
          onChange={value => onChange({...filters, [field]: value})}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  chip: {flexGrow: 1, gap: 2, paddingHorizontal: 6},
}));
