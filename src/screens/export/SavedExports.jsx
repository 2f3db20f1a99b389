import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {selectSavedExports} from '../../store/exportsSlice';
import {formatInstant} from '../../utils/dates';
import {joinParts} from '../../utils/formatting';
import {DOCUMENT_TYPES} from './documentTypes';

/** `Bus 1 · 2 pages · 12 Mar, 09:12` */
export function describeSavedExport({scope, pageCount, generatedAt}, t) {
  return joinParts([
    scope,
    t('export:pageCount', {count: pageCount}),
    formatInstant(generatedAt, t, 'shortDayAndMonth'),
  ]);
}

/** The last PDF of each document, which opens without a connection. */
export default function SavedExports({eventId, disabled}) {
  const {t} = useTranslation('export');
  const navigation = useNavigation();
  const savedExports = useSelector(state => selectSavedExports(state, eventId));
  const types = Object.keys(DOCUMENT_TYPES).filter(type => savedExports[type]);
  if (types.length === 0) {
    return null;
  }
  return (
    <Section title={t('saved')}>
      <ListCard>
        {types.map(type => (
          <ListRow
            key={type}
            icon={DOCUMENT_TYPES[type].icon}
            title={t(`documents:names.${type}`)}
            subtitle={describeSavedExport(savedExports[type], t)}
            disabled={disabled}
            onPress={() => navigation.navigate('PdfPreview', {eventId, type})}
          />
        ))}
      </ListCard>
    </Section>
  );
}
