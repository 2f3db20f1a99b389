import {useMemo} from 'react';
import {createNameSearch} from './names';

/** The `rows` whose name or class matches `query`; `rows` must be memoized. */
export default function useNameSearch(rows, query) {
  const searchRows = useMemo(() => createNameSearch(rows), [rows]);
  return useMemo(() => searchRows(query), [searchRows, query]);
}
