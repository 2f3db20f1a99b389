import {useTranslation} from 'react-i18next';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Section from '../../components/Section';
import TextField from '../../components/TextField';
import {isPastDeadline} from '../../utils/eventSummary';
import {LIST_RULES} from './labelList';
import LabelListField from './LabelListField';
import {DeadlineField} from './PickerFields';
import {getCommonTransportOptions} from './templates';

/**
 * Who answers, and until when. While `isReopening`, a deadline that has passed
 * is marked as the field to correct.
 */
export default function AnswersSection({form, isReopening}) {
  const {t} = useTranslation('editor');
  const deadlineProps = form.getProps('deadline');
  const passedMessage = isPastDeadline(form.values) && t('hints.pastDeadline');
  return (
    <>
      <Section title={t('sections.participants')}>
        <Card>
          <LabelListField
            label={t('fields.classes')}
            placeholder={t('placeholders.classes')}
            rule={LIST_RULES.classes}
            {...form.getProps('classes')}
          />
          <Divider />
          <LabelListField
            label={t('fields.transportOptions')}
            placeholder={t('placeholders.transportOptions')}
            rule={LIST_RULES.transportOptions}
            suggestions={getCommonTransportOptions(t)}
            {...form.getProps('transportOptions')}
          />
        </Card>
      </Section>
      <Section title={t('sections.responses')}>
        <Card>
          <TextField
            icon={UsersIcon}
            label={t('fields.expectedCount')}
            placeholder={t('placeholders.optional')}
            hint={t('hints.expectedCount')}
            inputMode="numeric"
            {...form.getTextProps('expectedCount')}
          />
          <DeadlineField
            {...deadlineProps}
            label={t('fields.deadline')}
            placeholder={t('placeholders.deadline')}
            eventDate={form.values.date}
            hint={passedMessage}
            error={deadlineProps.error ?? (isReopening && passedMessage)}
          />
        </Card>
      </Section>
    </>
  );
}
