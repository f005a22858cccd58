import { useEffect, useMemo, useState } from 'react'

import { useHistoryInfiniteQuery } from '../../../store/history/index.js'

/** The History query with its pages joined into `data`, and `requestNextPage()`. */
export function useHistoryPages (filter) {
  const { currentData, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useHistoryInfiniteQuery(filter)
  const [isNextPageRequested, setIsNextPageRequested] = useState(false)
  const data = useMemo(() => currentData?.pages.flat(), [currentData])

  // fetchNextPage does nothing during a refresh, and the list reports its end only once, so the request waits.
  useEffect(() => {
    if (!isNextPageRequested || isFetching) return
    setIsNextPageRequested(false)
    if (hasNextPage) fetchNextPage()
  }, [isNextPageRequested, isFetching, hasNextPage, fetchNextPage])

  return { data, isError, refetch, requestNextPage: () => setIsNextPageRequested(true) }
}
