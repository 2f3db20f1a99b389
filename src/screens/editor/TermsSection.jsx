import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import TextField from '../../components/TextField';
import {countCharacters} from '../../utils/text';
import {FIELD_LIMITS} from './validation';

const KINDS = ['permission', 'waiver'];
const COUNTER_THRESHOLD = 0.8;

/** The kind, the title and the terms. */
export default function TermsSection({form}) {
  const {t} = useTranslation('editor');
  const termsRef = useRef(null);
  const {kind, description} = form.values;
  const {maxLength} = FIELD_LIMITS.description;
  const length = countCharacters(description);
  return (
    <>
      <ChipGroup
        label={t('fields.kind')}
        options={KINDS.map(value => ({value, label: t(`kinds.${value}`)}))}
        {...form.getProps('kind')}
      />
      <Card>
        <TextField
          label={t('fields.title')}
          placeholder={t(`placeholders.title.${kind}`)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => termsRef.current.focus()}
          {...form.getTextProps('title')}
        />
        <TextField
          ref={termsRef}
          multiline
          label={t('fields.description')}
          placeholder={t(`placeholders.description.${kind}`)}
          hint={
            length > maxLength * COUNTER_THRESHOLD &&
            t('hints.characterCount', {length, maxLength})
          }
          {...form.getTextProps('description')}
        />
      </Card>
    </>
  );
}
