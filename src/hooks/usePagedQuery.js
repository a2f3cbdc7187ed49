import { useCallback, useState } from 'react';
import { PAGE_SIZE } from '../domain/paging';
import useFocusQuery from './useFocusQuery';

/**
 * A useFocusQuery for the memoized `loadPage(serviceContext, limit)`, whose result has `hasMore`.
 * Each load reads from the first row, so a write cannot leave a stale page. `loadMore` doubles the
 * limit, which keeps the total work linear. A new `loadPage` starts again at PAGE_SIZE.
 */
export default function usePagedQuery(loadPage) {
  const [request, setRequest] = useState({ loadPage, limit: PAGE_SIZE });
  const limit = request.loadPage === loadPage ? request.limit : PAGE_SIZE;
  const result = useFocusQuery(
    useCallback((serviceContext) => loadPage(serviceContext, limit), [loadPage, limit]),
  );

  function loadMore() {
    if (result.data?.hasMore) setRequest({ loadPage, limit: limit * 2 });
  }

  return { ...result, loadMore };
}
