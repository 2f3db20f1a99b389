import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import DocumentArrowDownIcon from 'react-native-heroicons/outline/DocumentArrowDownIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import useIsOnline from '../../hooks/useIsOnline';
import {usePublicEvent} from '../../hooks/usePublicEvent';
import {openDraft} from '../../store/guardianThunks';
import {createStyles} from '../../theme';
import {formatInstant} from '../../utils/dates';
import {formatParticipant} from '../../utils/formatting';
import ReceiptHeader from './ReceiptHeader';

const CARD_OVERLAP = 40;

function ReceiptCard({receipt: {receiptNo, signedAt, event, submission}}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const rows = [
    {label: t('eventLabel'), value: event.title},
    {label: t('participant'), value: formatParticipant(submission)},
    {label: t('transport'), value: submission.transport},
    {label: t('receipt.signedBy'), value: submission.guardianName},
    {label: t('receipt.signedAt'), value: formatInstant(signedAt, t)},
  ].filter(row => row.value);
  return (
    <Card>
      <View>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('receipt.number')}
        </AppText>
        <AppText
          selectable
          variant="code"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.number}>
          {receiptNo}
        </AppText>
      </View>
      <Divider />
      {rows.map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

export default function ReceiptScreen({navigation, route}) {
  const {code, receiptNo} = route.params;
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const {data: event} = usePublicEvent(code);
  const receipt = useSelector(state =>
    state.guardian.receipts.find(stored => stored.receiptNo === receiptNo),
  );

  // A correction that was still being sent has replaced this receipt.
  useEffect(() => {
    if (!receipt) {
      navigation.popTo('PublicEvent', {code});
    }
  }, [receipt, navigation, code]);
  if (!receipt) {
    return null;
  }
  const isOpen = Boolean(event?.acceptingResponses);
  // The offline banner sits between the header and the card.
  const overlap = isOnline ? CARD_OVERLAP : 0;

  const openForm = correctedReceipt => {
    const draftId = dispatch(openDraft(event, correctedReceipt));
    navigation.replace('IdentityStep', {code, draftId});
  };

  return (
    <Screen
      header={
        <ReceiptHeader
          receipt={receipt}
          overlap={overlap}
          onClose={navigation.goBack}
        />
      }>
      <View style={[styles.body, {marginTop: -overlap}]}>
        <ScrollContent style={isOnline && styles.overlappingContent}>
          <ReceiptCard receipt={receipt} />
          {isOpen && (
            <Button
              icon={UserPlusIcon}
              label={t('addChild')}
              onPress={() => openForm(null)}
            />
          )}
          <Columns minColumnWidth={150}>
            <Button
              variant="secondary"
              icon={DocumentArrowDownIcon}
              label={t('receipt.copy')}
              disabled={!isOnline}
              onPress={() => Linking.openURL(receipt.receiptUrl)}
            />
            {isOpen && (
              <Button
                variant="secondary"
                icon={PencilIcon}
                label={t('receipt.correct')}
                onPress={() => openForm(receipt)}
              />
            )}
          </Columns>
        </ScrollContent>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  body: {flex: 1},
  overlappingContent: {paddingTop: 0},
  number: {fontSize: 23, letterSpacing: 2.5},
}));
