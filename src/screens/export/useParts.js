import {useMemo, useState} from 'react';
import {listResponseIds} from '../../documents/participants';
import {
  DEFAULT_PART_SIZE,
  getReducedPartSize,
  hasOversizedClass,
  planParts,
} from './parts';

const INITIAL_STATE = {
  reducedPartSize: null,
  fixedParts: [],
  selectedIndex: 0,
  exportedIndexes: [],
};

/**
 * The parts in which the signed forms of `participants` are exported; `list`
 * is empty while one file will do.
 */
export default function useParts(participants, event) {
  const [state, setState] = useState(INITIAL_STATE);
  const {reducedPartSize, fixedParts, exportedIndexes} = state;
  const updateState = changes => setState(value => ({...value, ...changes}));
  const isOversized = useMemo(
    () => hasOversizedClass(participants, event),
    [participants, event],
  );
  const isSplit =
    reducedPartSize !== null || fixedParts.length > 0 || isOversized;
  const partSize = reducedPartSize ?? DEFAULT_PART_SIZE;
  const list = isSplit ? planParts({participants, partSize, fixedParts}) : [];
  const selectedIndex = Math.min(state.selectedIndex, list.length - 1);

  return {
    list,
    selectedIndex,
    exportedIndexes,
    select: index => updateState({selectedIndex: index}),
    reset: () => setState(INITIAL_STATE),
    fix: () => updateState({fixedParts: list}),
    markExported: () =>
      updateState({
        exportedIndexes: [...exportedIndexes, selectedIndex],
        selectedIndex: selectedIndex + 1,
      }),
    /** Replans the forms that are not yet exported in smaller parts. */
    splitAfterTimeout() {
      const timedOutIds = isSplit
        ? list[selectedIndex].responseIds
        : listResponseIds(participants);
      const exportedParts = list.filter((part, index) =>
        exportedIndexes.includes(index),
      );
      setState({
        reducedPartSize: getReducedPartSize(timedOutIds.length),
        fixedParts: exportedParts,
        selectedIndex: exportedParts.length,
        exportedIndexes: exportedParts.map((part, index) => index),
      });
    },
  };
}
