import { useEffect, useRef, useState } from 'react'
import PagerView from 'react-native-pager-view'

export function Pager ({ pageIndex, onPageChange, style, children }) {
  const pagerRef = useRef(null)
  const [initialPageIndex] = useState(pageIndex)
  const nativePageIndexRef = useRef(pageIndex)

  useEffect(() => {
    // After a swipe the native view is already on the page, and a command would interrupt its animation.
    if (pageIndex !== nativePageIndexRef.current) pagerRef.current.setPage(pageIndex)
    nativePageIndexRef.current = pageIndex
  }, [pageIndex])

  function handlePageSelected ({ nativeEvent: { position } }) {
    nativePageIndexRef.current = position
    if (position !== pageIndex) onPageChange(position)
  }

  return (
    <PagerView ref={pagerRef} initialPage={initialPageIndex} onPageSelected={handlePageSelected} style={style}>
      {children}
    </PagerView>
  )
}
