import {fromByteArray} from 'base64-js';
import {buildApiUrl, downloadToFile, sendRequest} from './api';

/**
 * Uploads an invitation as the organizer, or a signature for `eventCode`.
 * @param {{file: unknown, eventCode?: string}} upload `file` is the result of
 *   `platform.files.createUploadPart`.
 * @returns {Promise<string>} The media key.
 */
export async function uploadMedia({file, eventCode}) {
  const form = new FormData();
  if (eventCode) {
    form.append('eventCode', eventCode);
  }
  form.append('file', file);
  const {key} = await sendRequest({
    method: 'POST',
    url: '/media',
    data: form,
    isPublic: Boolean(eventCode),
  });
  return key;
}

/** The URL of a published event's invitation, which needs no token. */
export function buildMediaUrl(mediaKey) {
  return buildApiUrl(`/media/${mediaKey}`);
}

/** Saves media as a file; `destination` is that of `downloadToFile`. */
export function downloadMedia(mediaKey, destination) {
  return downloadToFile(`/media/${mediaKey}`, destination);
}

/**
 * Downloads a signature as a data URI, which keeps it out of the native image
 * cache: that cache would outlive sign-out.
 * @returns {Promise<string>}
 */
export async function getSignatureDataUri(mediaKey, {signal}) {
  const buffer = await sendRequest({
    url: `/media/${mediaKey}`,
    responseType: 'arraybuffer',
    signal,
  });
  return `data:image/png;base64,${fromByteArray(new Uint8Array(buffer))}`;
}
