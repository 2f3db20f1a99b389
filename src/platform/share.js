import {Platform} from 'react-native';
import Share from 'react-native-share';
import {convertToFileUri} from './fileUri';

async function openShareSheet(options) {
  await Share.open({...options, subject: options.title, failOnCancel: false});
}

export const share = {
  mayDropImageOrText: Platform.OS === 'ios',

  shareText: ({message, title}) => openShareSheet({message, title}),

  shareFile: ({path, mimeType, message, title}) =>
    openShareSheet({
      url: convertToFileUri(path),
      type: mimeType,
      message,
      title,
    }),
};
