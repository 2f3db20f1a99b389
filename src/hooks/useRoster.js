import {useMutation, useQuery} from '@tanstack/react-query';
import * as rosterService from '../services/rosterService';
import {eventKeys} from './queryKeys';
import useInvalidatingMutation from './useInvalidatingMutation';

export function useRoster(eventId) {
  return useQuery({
    queryKey: eventKeys.roster(eventId),
    queryFn: ({signal}) => rosterService.listRosterEntries(eventId, {signal}),
  });
}

/** Takes `{text}` or `{sourceEventId}`. Its `data` is `{entries, skippedLines}`. */
export function usePreviewRoster(eventId) {
  return useMutation({
    mutationFn: async ({text, sourceEventId}) => {
      if (!sourceEventId) {
        return rosterService.previewRoster(eventId, text);
      }
      const entries = await rosterService.listRosterEntries(sourceEventId);
      return {entries, skippedLines: []};
    },
  });
}

/** Takes `{entries, mode}`; `mode` is 'add' or 'replace'. */
export function useImportRoster(eventId, callbacks) {
  return useInvalidatingMutation(eventId, {
    mutationFn: ({entries, mode}) =>
      mode === 'add'
        ? rosterService.addRosterEntries(eventId, entries)
        : rosterService.replaceRoster(eventId, entries),
    ...callbacks,
  });
}

/** Takes the entry to remove, or null to remove the whole roster. */
export function useRemoveFromRoster(eventId, callbacks) {
  return useInvalidatingMutation(eventId, {
    mutationFn: entry =>
      entry
        ? rosterService.removeRosterEntry(eventId, entry.id)
        : rosterService.replaceRoster(eventId, []),
    ...callbacks,
  });
}
