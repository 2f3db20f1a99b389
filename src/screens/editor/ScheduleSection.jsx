import {useTranslation} from 'react-i18next';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import TextField from '../../components/TextField';
import {formatDate, toDateString} from '../../utils/dates';
import {DateField, TimeField} from './PickerFields';

const INITIAL_START_TIME = '08:00';
const INITIAL_END_TIME = '12:00';

/** The date, times and location. `savedDate` is the date on the server. */
export default function ScheduleSection({form, savedDate}) {
  const {t} = useTranslation('editor');
  const {date, startTime} = form.values;
  const isPast = date !== null && date < toDateString(new Date());
  return (
    <Section title={t('sections.schedule')}>
      <Card>
        <DateField
          label={t('fields.date')}
          placeholder={t('placeholders.date')}
          hint={isPast && t('hints.pastDate')}
          {...form.getProps('date')}
        />
        {savedDate !== null && date !== savedDate && (
          <Notice
            title={t('review.title')}
            message={t('review.dateChanged', {
              date: formatDate(savedDate, 'dayAndMonth', t),
            })}
          />
        )}
        <Columns>
          <TimeField
            label={t('fields.startTime')}
            placeholder={t('placeholders.time')}
            initialTime={INITIAL_START_TIME}
            {...form.getProps('startTime')}
          />
          <TimeField
            label={t('fields.endTime')}
            placeholder={t('placeholders.optional')}
            initialTime={
              startTime > INITIAL_END_TIME ? startTime : INITIAL_END_TIME
            }
            onClear={() => form.setValue('endTime', null)}
            {...form.getProps('endTime')}
          />
        </Columns>
        <TextField
          icon={MapPinIcon}
          label={t('fields.location')}
          placeholder={t('placeholders.location')}
          enterKeyHint="done"
          {...form.getTextProps('location')}
        />
      </Card>
    </Section>
  );
}
