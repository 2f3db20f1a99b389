import Clipboard from '@react-native-clipboard/clipboard';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {buildMediaUrl} from '../services/mediaService';
import {getEventDirectory} from '../utils/accountFiles';
import {
  buildChangeMessage,
  buildInviteMessage,
  buildLinkMessage,
  buildReminderMessage,
} from '../utils/shareMessages';
import {showToast} from '../utils/toast';
import usePlatform from './usePlatform';

const MESSAGE_BUILDERS = {
  invite: buildInviteMessage,
  link: buildLinkMessage,
  change: buildChangeMessage,
  reminder: buildReminderMessage,
};

/**
 * Returns a mutation that opens the share sheet for a published event.
 * @param {'invite' | 'link' | 'change' | 'reminder'} messageKind
 */
export default function useShareEvent(messageKind) {
  const {t} = useTranslation();
  const {share, files} = usePlatform();

  async function shareInvitation(event, message) {
    const path = await files.downloadFile({
      url: buildMediaUrl(event.inviteImageKey),
      directory: getEventDirectory(event.id),
      fileName: `${t('share.invitationFileName')}-${event.code}.jpg`,
    });
    // Some apps keep only the image; the message can then be pasted.
    Clipboard.setString(message);
    await share.shareFile({
      path,
      mimeType: 'image/jpeg',
      message,
      title: event.title,
    });
  }

  return useMutation({
    mutationFn: event => {
      const message = MESSAGE_BUILDERS[messageKind](event, t);
      return messageKind === 'invite' && event.inviteImageKey
        ? shareInvitation(event, message)
        : share.shareText({message, title: event.title});
    },
    onError: () => showToast(t('share.failed'), 'error'),
  });
}
