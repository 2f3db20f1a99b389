import {useTranslation} from 'react-i18next';
import Badge from '../../components/Badge';
import ChoiceRow from '../../components/ChoiceRow';
import ListCard from '../../components/ListCard';
import Section from '../../components/Section';
import {joinParts} from '../../utils/formatting';

/** `parts` is the result of `useParts`. */
export default function PartPicker({parts, onChange}) {
  const {t} = useTranslation('export');
  const {list, selectedIndex, exportedIndexes} = parts;
  return (
    <Section title={t('parts.title')}>
      <ListCard>
        {list.map(({responseIds, firstName, lastName}, index) => (
          <ChoiceRow
            key={responseIds[0]}
            title={t('parts.name', {
              partNumber: index + 1,
              partCount: list.length,
            })}
            subtitle={joinParts([
              t('parts.formCount', {count: responseIds.length}),
              firstName === lastName ? firstName : `${firstName} – ${lastName}`,
            ])}
            isChecked={index === selectedIndex}
            accessory={
              exportedIndexes.includes(index) && (
                <Badge tone="success" label={t('parts.exported')} />
              )
            }
            onPress={() => onChange(index)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
