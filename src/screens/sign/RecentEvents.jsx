import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import {useDispatch, useSelector} from 'react-redux';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import TitleLink from '../../components/TitleLink';
import useWindowSizeClass from '../../hooks/useWindowSizeClass';
import {
  guardianDataCleared,
  selectEditedDrafts,
  selectReceipts,
} from '../../store/guardianSlice';
import {formatDate} from '../../utils/dates';
import ClearDataDialog from './ClearDataDialog';

const STATUS_TONES = {unfinished: 'warning', signed: 'success'};

function selectStatus(state, code) {
  if (selectEditedDrafts(state, code).length > 0) {
    return 'unfinished';
  }
  return selectReceipts(state, code).length > 0 ? 'signed' : undefined;
}

function RecentEventRow({event: {code, title, date}, onOpen}) {
  const {t} = useTranslation('sign');
  const {isNarrow} = useWindowSizeClass();
  const status = useSelector(state => selectStatus(state, code));
  return (
    <ListRow
      leading={!isNarrow && <Avatar text={date.slice(-2)} />}
      title={title}
      subtitle={`${code} · ${formatDate(date, 'dayAndMonth', t)}`}
      accessory={
        status && (
          <Badge label={t(`recent.${status}`)} tone={STATUS_TONES[status]} />
        )
      }
      trailing={status ? null : undefined}
      onPress={() => onOpen(code)}
    />
  );
}

/** The events opened on this device, with a way to clear all guardian data. */
export default function RecentEvents({onOpen, onCleared}) {
  const {t} = useTranslation('sign');
  const dispatch = useDispatch();
  const events = useSelector(state => state.guardian.recentEvents);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const handleClear = () => {
    dispatch(guardianDataCleared());
    onCleared();
  };

  return (
    <>
      {events.length === 0 ? (
        <EmptyState
          icon={PencilSquareIcon}
          title={t('recent.emptyTitle')}
          message={t('recent.emptyMessage')}
        />
      ) : (
        <Section
          title={t('recent.title')}
          action={
            <TitleLink
              label={t('clear')}
              onPress={() => setIsDialogOpen(true)}
            />
          }>
          <ListCard>
            {events.map(event => (
              <RecentEventRow key={event.code} event={event} onOpen={onOpen} />
            ))}
          </ListCard>
        </Section>
      )}
      <ClearDataDialog
        scope="all"
        isOpen={isDialogOpen}
        onConfirm={handleClear}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
