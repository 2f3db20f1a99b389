import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckMark from '../../components/CheckMark';
import Icon from '../../components/Icon';
import Section from '../../components/Section';
import useWindowSizeClass from '../../hooks/useWindowSizeClass';
import {createStyles} from '../../theme';
import {DOCUMENT_TYPES} from './documentTypes';

export default function DocumentPicker({value, formCount, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation('export');
  const {isNarrow} = useWindowSizeClass();
  return (
    <Section title={t('document')}>
      <View role="radiogroup" aria-label={t('document')} style={styles.list}>
        {Object.entries(DOCUMENT_TYPES).map(([type, {icon}]) => (
          <Card
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.card, type === value && styles.selected]}>
            {!isNarrow && (
              <View style={styles.tile}>
                <Icon icon={icon} size={22} />
              </View>
            )}
            <View style={styles.text}>
              <AppText variant="bodyStrong">
                {t(`documents:names.${type}`)}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`descriptions.${type}`, {count: formCount})}
              </AppText>
            </View>
            <View style={styles.mark}>
              {type === value && <CheckMark isChecked isRound />}
            </View>
          </Card>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  list: {gap: spacing.sm},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: {borderColor: colors.primary},
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  text: {flex: 1},
  mark: {width: 24},
}));
