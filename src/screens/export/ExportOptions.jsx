import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '../../components/Chip';
import ChoiceRow from '../../components/ChoiceRow';
import ListCard from '../../components/ListCard';
import Section from '../../components/Section';
import {createStyles} from '../../theme';
import {toggleValue} from '../../utils/toggleValue';

/** `classGroups` is the result of `groupByClass`; no `classKeys` means all. */
export function ClassFilter({classGroups, classKeys, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation('export');
  return (
    <Section title={t('classes')}>
      <View style={styles.chips}>
        <Chip
          role="checkbox"
          label={t('allClasses')}
          isSelected={classKeys.length === 0}
          onPress={() => onChange([])}
          style={styles.chip}
        />
        {classGroups.map(({key, label}) => (
          <Chip
            key={key}
            role="checkbox"
            label={label ?? t('documents:noClass')}
            isSelected={classKeys.includes(key)}
            onPress={() => onChange(toggleValue(classKeys, key))}
            style={styles.chip}
          />
        ))}
      </View>
    </Section>
  );
}

export function ColumnPicker({questions, questionIds, onChange}) {
  const {t} = useTranslation('export');
  return (
    <Section title={t('columns')}>
      <ListCard>
        {questions.map(({id, label}) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={label}
            isChecked={questionIds.includes(id)}
            onPress={() => onChange(toggleValue(questionIds, id))}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createStyles(({spacing}) => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  chip: {flexGrow: 1, minWidth: '22%'},
}));
