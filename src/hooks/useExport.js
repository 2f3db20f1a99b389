import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {useDispatch} from 'react-redux';
import {buildFileName} from '../documents/formatting';
import ApiError from '../services/ApiError';
import {prepareDocument} from '../services/documentService';
import {getEvent} from '../services/eventService';
import {downloadResponsesCsv} from '../services/exportService';
import {getExportDirectory, saveExport} from '../store/exportsSlice';
import {invalidateEvent} from './cacheUpdates';
import usePlatform from './usePlatform';

/** Native work cannot be interrupted, so its result is removed afterwards. */
async function discardIfAborted({signal, files, directory}) {
  if (signal.aborted) {
    await files.removeDirectory(directory);
    throw new ApiError({code: 'cancelled', message: 'Export cancelled'});
  }
}

async function createPdfFile({eventId, request, platform, signal, ...options}) {
  const {t, onProgress} = options;
  const {pdf, files} = platform;
  const {html, fileName, scope, generatedAt} = await prepareDocument(
    eventId,
    request,
    {t, signal, onProgress, usesCssPageMargin: pdf.usesCssPageMargin},
  );
  onProgress({isConverting: true});
  const {path: temporaryPath, pageCount} = await pdf
    .createPdf({html, fileName})
    .catch(error => {
      throw Object.assign(error, {code: `conversion_${error.code}`});
    });
  // A directory of its own keeps the previous export until this one is whole.
  const directory = `${getExportDirectory(eventId)}/${uuid.v4()}`;
  const path = await files.moveFile({
    path: temporaryPath,
    directory,
    fileName: `${fileName}.pdf`,
  });
  await discardIfAborted({signal, files, directory});
  return {
    type: request.type,
    directory,
    path,
    pageCount,
    scope,
    generatedAt: generatedAt.toISOString(),
  };
}

async function shareCsvFile({eventId, platform: {files, share}, signal, t}) {
  const event = await getEvent(eventId, {signal});
  const directory = `${getExportDirectory(eventId)}/csv`;
  const name = buildFileName([t('export:csvFileName'), event.title]);
  const path = await downloadResponsesCsv(eventId, {
    files,
    directory,
    fileName: `${name}.csv`,
  });
  await discardIfAborted({signal, files, directory});
  await share.shareFile({path, mimeType: 'text/csv', title: event.title});
}

/**
 * Runs one export at a time; unmounting cancels it. `start` takes a
 * `DocumentRequest`, or `{type: 'spreadsheet'}`, which opens the share sheet.
 * `onPdfReady` receives the request once its PDF is among the saved exports.
 */
export default function useExport(eventId, {onPdfReady, onError}) {
  const {t} = useTranslation();
  const platform = usePlatform();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState({});

  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async ({request, signal}) => {
      const onProgress = value => signal.aborted || setProgress(value);
      const job = {eventId, request, platform, signal, t, onProgress};
      if (request.type === 'spreadsheet') {
        await shareCsvFile(job);
      } else {
        await dispatch(saveExport(eventId, await createPdfFile(job)));
      }
    },
    // The screen then shows the data that the export was made from.
    onSettled: () => {
      invalidateEvent(queryClient, eventId);
    },
  });

  function start(request) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setProgress({});
    mutation.mutate(
      {request, signal: controllerRef.current.signal},
      {
        onSuccess: () => request.type === 'spreadsheet' || onPdfReady(request),
        onError: error => onError?.(error, request),
      },
    );
  }

  function cancel() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  const {isPending, error} = mutation;
  return {start, cancel, isPending, progress, error};
}
