import {useQuery} from '@tanstack/react-query';
import {getMediaDataUri} from '../services/mediaService';

const MEDIA_RETENTION_MS = 60000;

function usePrivateImage(mediaKey, mimeType) {
  return useQuery({
    queryKey: ['media', mediaKey],
    queryFn: ({signal}) => getMediaDataUri(mediaKey, {mimeType, signal}),
    enabled: Boolean(mediaKey),
    // The content of a key never changes.
    staleTime: Infinity,
    gcTime: MEDIA_RETENTION_MS,
  });
}

/** The organizer's own invitation, a draft's included, as a data URI. */
export function useInviteImage(mediaKey) {
  return usePrivateImage(mediaKey, 'image/jpeg');
}

/** A signature on one of the organizer's events, as a data URI. */
export function useSignatureImage(mediaKey) {
  return usePrivateImage(mediaKey, 'image/png');
}
