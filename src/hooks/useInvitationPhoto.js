import {useMutation, useQuery} from '@tanstack/react-query';
import usePlatform from './usePlatform';

/** Takes 'library' or 'camera'; its `data` is the result of `pickPhoto`. */
export function usePickPhoto() {
  const {photos} = usePlatform();
  return useMutation({mutationFn: source => photos.pickPhoto(source)});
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
