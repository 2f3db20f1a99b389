import {useTranslation} from 'react-i18next';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {formatInstant} from '../../utils/dates';
import {formatParticipant} from '../../utils/formatting';
import DecisionIcon from './DecisionIcon';
import {getDecisionKey} from './messages';

/** The answers to one event that were sent from this device. */
export default function ReceiptList({receipts, onOpen}) {
  const {t} = useTranslation('sign');
  if (receipts.length === 0) {
    return null;
  }
  return (
    <Section title={t('event.receipts')}>
      <ListCard>
        {receipts.map(receipt => {
          const {event, submission, signedAt} = receipt;
          const status = t(getDecisionKey(event, submission, 'status'));
          const time = formatInstant(signedAt, t, 'shortDayAndMonth');
          return (
            <ListRow
              key={receipt.receiptNo}
              leading={<DecisionIcon authorized={submission.authorized} />}
              title={formatParticipant(submission)}
              subtitle={`${status} · ${time}`}
              onPress={() => onOpen(receipt)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
