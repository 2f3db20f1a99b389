import {useIsMutating, useMutation, useQuery} from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import {getEventDraftDirectory} from '../utils/accountFiles';
import {useUser} from './useAccount';
import usePlatform from './usePlatform';

const PICK_PHOTO_KEY = ['pickPhoto'];

/** Takes 'library' or 'camera'; its `data` is the result of `pickPhoto`. */
export function usePickPhoto(eventId) {
  const {photos, files} = usePlatform();
  const userId = useUser()?.id;
  return useMutation({
    mutationKey: PICK_PHOTO_KEY,
    mutationFn: async source => {
      const result = await photos.pickPhoto(source);
      if (result.status !== 'picked') {
        return result;
      }
      const destination = {
        directory: getEventDraftDirectory(userId, eventId),
        fileName: `${uuid.v4()}.jpg`,
      };
      await files.moveFile({path: result.uri, ...destination});
      return {...result, uri: await files.getFileUri(destination)};
    },
  });
}

/** True until the photo that is being picked has been resized and stored. */
export function useIsPickingPhoto() {
  return useIsMutating({mutationKey: PICK_PHOTO_KEY}) > 0;
}

/** True once the cached file at `uri` is known to be gone. */
export function useIsFileMissing(uri) {
  const {files} = usePlatform();
  const {data: doesExist} = useQuery({
    queryKey: ['fileExists', uri],
    queryFn: () => files.fileExists(uri),
    enabled: Boolean(uri),
    networkMode: 'always',
    gcTime: 0,
  });
  return doesExist === false;
}
