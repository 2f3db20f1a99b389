import {useQuery} from '@tanstack/react-query';
import {downloadMedia, getSignatureDataUri} from '../services/mediaService';
import {getEventDirectory} from '../utils/accountFiles';
import usePlatform from './usePlatform';

const MEDIA_RETENTION_MS = 60000;

function useMediaQuery(mediaKey, queryOptions) {
  return useQuery({
    queryKey: ['media', mediaKey],
    enabled: Boolean(mediaKey),
    // The content of a key never changes.
    staleTime: Infinity,
    gcTime: MEDIA_RETENTION_MS,
    ...queryOptions,
  });
}

/**
 * The URI of the organizer's own invitation, a draft's included. It is a file
 * because `Image.getSize` rejects a data URI on Android.
 */
export function useInviteImage(eventId, mediaKey) {
  const {files} = usePlatform();
  const destination = {
    directory: getEventDirectory(eventId),
    fileName: `${mediaKey}.jpg`,
  };
  return useMediaQuery(mediaKey, {
    networkMode: 'offlineFirst',
    queryFn: async () => {
      if (!(await files.getFileUri(destination))) {
        await downloadMedia(mediaKey, {files, ...destination});
      }
      return files.getFileUri(destination);
    },
  });
}

/** A signature on one of the organizer's events, as a data URI. */
export function useSignatureImage(mediaKey) {
  return useMediaQuery(mediaKey, {
    queryFn: ({signal}) => getSignatureDataUri(mediaKey, {signal}),
  });
}
