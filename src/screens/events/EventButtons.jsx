import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DocumentArrowDownIcon from 'react-native-heroicons/outline/DocumentArrowDownIcon';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import useIsOnline from '../../hooks/useIsOnline';
import usePlatform from '../../hooks/usePlatform';
import useShareEvent from '../../hooks/useShareEvent';

/** The four main actions of a published event. */
export default function EventButtons({event}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {share} = usePlatform();
  const shareInvite = useShareEvent('invite');
  const shareLink = useShareEvent('link');
  const hasInvitation = event.inviteImageKey !== null;
  const eventId = event.id;
  return (
    <>
      <Columns minColumnWidth={150}>
        <Button
          icon={PhotoIcon}
          label={t('detail.shareInvite')}
          isBusy={shareInvite.isPending}
          disabled={hasInvitation && !isOnline}
          onPress={() => shareInvite.mutate(event)}
        />
        <Button
          variant="secondary"
          icon={LinkIcon}
          label={t('detail.shareLink')}
          isBusy={shareLink.isPending}
          onPress={() => shareLink.mutate(event)}
        />
        <Button
          variant="secondary"
          icon={UsersIcon}
          label={t('detail.responses')}
          onPress={() => navigation.navigate('Responses', {eventId})}
        />
        <Button
          variant="secondary"
          icon={DocumentArrowDownIcon}
          label={t('detail.export')}
          onPress={() => navigation.navigate('Export', {eventId})}
        />
      </Columns>
      {hasInvitation && share.mayDropImageOrText && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('detail.shareHint')}
        </AppText>
      )}
    </>
  );
}
