import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import TopBar from '../../components/TopBar';
import {useParticipants} from '../../hooks/useParticipants';
import {formatParticipant} from '../../utils/formatting';
import CardList from './CardList';
import MissingState from './MissingState';
import NoMatchState from './NoMatchState';
import useNameSearch from './useNameSearch';

/**
 * A searchable screen of names to pair with a participant. `textKey` holds its
 * `pickerTitle`, `pickerPrompt` and `pickerEmpty`. `listRows` must be a stable
 * function of the participant list and `participantId`.
 */
export default function NamePicker({
  eventId,
  participantId,
  textKey,
  listRows,
  renderRow,
  renderDialog,
}) {
  const {t} = useTranslation('responses');
  const [query, setQuery] = useState('');
  const participantsQuery = useParticipants(eventId);
  const {data: participantList, dataUpdatedAt} = participantsQuery;
  const rows = useMemo(
    () => (participantList ? listRows(participantList, participantId) : []),
    [participantList, participantId, listRows],
  );
  const visibleRows = useNameSearch(rows, query);
  const participant = participantList?.participants.find(
    ({id}) => id === participantId,
  );

  const header = (
    <TopBar title={t(`${textKey}.pickerTitle`)}>
      <SearchField
        label={t('searchNames')}
        value={query}
        onChangeText={setQuery}
      />
    </TopBar>
  );

  const renderList = () => (
    <CardList
      items={visibleRows}
      renderRow={renderRow}
      query={query}
      header={
        <AppText color="textSecondary">
          {t(`${textKey}.pickerPrompt`, {name: formatParticipant(participant)})}
        </AppText>
      }
      emptyState={
        rows.length > 0 ? (
          <NoMatchState onClear={() => setQuery('')} />
        ) : (
          <EmptyState icon={UsersIcon} title={t(`${textKey}.pickerEmpty`)} />
        )
      }
    />
  );

  return (
    <Screen header={header} updatedAt={dataUpdatedAt}>
      <QueryState queries={[participantsQuery]}>
        {() =>
          participant ? (
            renderList()
          ) : (
            <MissingState resource="participant" query={participantsQuery} />
          )
        }
      </QueryState>
      {participant && renderDialog?.(participant)}
    </Screen>
  );
}
