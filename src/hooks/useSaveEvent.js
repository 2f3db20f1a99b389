import ApiError from '../services/ApiError';
import * as eventService from '../services/eventService';
import {uploadMedia} from '../services/mediaService';
import {useEventMutation} from './useEvents';
import usePlatform from './usePlatform';

async function uploadInvitation(uri, files) {
  // The system may have cleared the cache since the photo was picked.
  if (!(await files.fileExists(uri))) {
    throw new ApiError({
      code: 'validation_failed',
      message: 'The picked invitation file no longer exists',
      fieldErrors: {inviteImageKey: 'invalid_media'},
    });
  }
  const file = await files.createUploadPart({
    uri,
    mimeType: 'image/jpeg',
    fileName: 'invitation.jpg',
  });
  return uploadMedia({file}).catch(error => {
    throw Object.assign(error, {isUploadFailure: true});
  });
}

async function storeEvent(eventId, {revision, input}) {
  try {
    return await (revision === null
      ? eventService.createEvent({...input, id: eventId})
      : eventService.updateEvent(eventId, {...input, revision}));
  } catch (error) {
    if (error.code === 'event_modified') {
      error.newerEvent = await eventService.getEvent(eventId);
    }
    throw error;
  }
}

/**
 * Returns a mutation that uploads the invitation, stores the event and, with
 * `shouldPublish`, publishes it. It takes `{input, revision, photoUri,
 * shouldPublish}`; a null `revision` creates the event. `onUploaded(key)` and
 * `onStored(event)` report the steps that a retry need not repeat. Its error has
 * `isUploadFailure` for a failed upload, and `newerEvent` for `event_modified`.
 */
export default function useSaveEvent(eventId, {onUploaded, onStored}) {
  const {files} = usePlatform();

  async function storeWithUpload({input, revision, photoUri}) {
    const inviteImageKey = await uploadInvitation(photoUri, files);
    onUploaded(inviteImageKey);
    return storeEvent(eventId, {revision, input: {...input, inviteImageKey}});
  }

  async function storeWithInvitation(request) {
    if (request.photoUri && !request.input.inviteImageKey) {
      return storeWithUpload(request);
    }
    try {
      return await storeEvent(eventId, request);
    } catch (error) {
      // An upload that was never attached expires after an hour.
      if (request.photoUri && error.fieldErrors.inviteImageKey) {
        return storeWithUpload(request);
      }
      throw error;
    }
  }

  return useEventMutation(async request => {
    const event = await storeWithInvitation(request);
    onStored(event);
    return request.shouldPublish
      ? eventService.changeEventStatus(eventId, 'publish')
      : event;
  });
}
