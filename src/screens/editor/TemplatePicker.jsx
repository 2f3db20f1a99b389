import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import TrophyIcon from 'react-native-heroicons/outline/TrophyIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChoiceRow from '../../components/ChoiceRow';
import Divider from '../../components/Divider';
import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import {createStyles} from '../../theme';
import {showToast} from '../../utils/toast';
import {toggleValue} from '../../utils/toggleValue';
import {applyTemplate, PRESET_QUESTIONS, TEMPLATES} from './templates';

const TEMPLATE_ICONS = {dayTrip: MapIcon, sportsWaiver: TrophyIcon};

/** A row that opens the templates and their optional questions. */
export default function TemplatePicker({formik}) {
  const styles = useStyles();
  const {t} = useTranslation('editor');
  const [isOpen, setIsOpen] = useState(false);
  const [templateName, setTemplateName] = useState('dayTrip');
  const [questionNames, setQuestionNames] = useState([]);
  const [hasTypedTerms, setHasTypedTerms] = useState(false);
  const {values} = formik;

  function handleOpen() {
    Keyboard.dismiss();
    setHasTypedTerms(values.description.trim() !== '');
    setIsOpen(true);
  }

  function handleApply() {
    formik.setValues(applyTemplate(values, {templateName, questionNames}, t));
    setIsOpen(false);
    showToast(t('templates.applied'));
  }

  const footer = (
    <>
      {hasTypedTerms && <Notice message={t('templates.replacesTerms')} />}
      <Button label={t('templates.apply')} onPress={handleApply} />
    </>
  );

  return (
    <>
      <ListCard>
        <ListRow
          icon={DocumentTextIcon}
          title={t('templates.open')}
          onPress={handleOpen}
        />
      </ListCard>
      <Sheet
        isOpen={isOpen}
        title={t('templates.title')}
        footer={footer}
        onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('templates.title')}>
          {Object.keys(TEMPLATES).map(name => (
            <ChoiceRow
              key={name}
              leading={<IconCircle icon={TEMPLATE_ICONS[name]} />}
              title={t(`templates.${name}.title`)}
              subtitle={t(`templates.${name}.subtitle`)}
              isChecked={name === templateName}
              onPress={() => setTemplateName(name)}
            />
          ))}
        </View>
        <Divider />
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.questionsTitle}>
          {t('templates.questionsTitle')}
        </AppText>
        {Object.keys(PRESET_QUESTIONS).map(name => (
          <ChoiceRow
            key={name}
            role="checkbox"
            title={t(`templates.questions.${name}.title`)}
            isChecked={questionNames.includes(name)}
            onPress={() => setQuestionNames(toggleValue(questionNames, name))}
          />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  questionsTitle: {marginTop: spacing.lg},
}));
