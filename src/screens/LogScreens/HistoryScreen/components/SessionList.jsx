import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { View } from 'react-native'

import { DayHeader } from './DayHeader.jsx'
import { SessionRow } from './SessionRow.jsx'

// By default FlashList keeps the first visible row in position, which would hide a newly pulled session above it.
const SCROLL_ANCHORING = { disabled: true }

const getItemKey = item => item.key
const getItemType = item => item.type

function renderItem ({ item: { type, session }, target }) {
  if (type === 'session') return <SessionRow session={session} />
  const header = <DayHeader day={session.day} totals={session.dayTotals} />
  // The sticky header is a copy of a list item, which screen readers would read twice.
  return target === 'StickyHeader' ? <View aria-hidden testID="sticky-header">{header}</View> : header
}

function createItems (sessions) {
  return sessions.flatMap((session, index) => {
    const row = { type: 'session', key: session.id, session }
    return session.day === sessions[index - 1]?.day ? [row] : [{ type: 'day', key: session.day, session }, row]
  })
}

/** The rows of getHistoryPage, with a sticky header above each day. */
export function SessionList ({ sessions, onEndReached }) {
  const items = useMemo(() => createItems(sessions), [sessions])
  const headerIndices = useMemo(() => items.flatMap((item, index) => item.type === 'day' ? index : []), [items])
  // Every row of a hidden screen measures 0, so FlashList would select the last header and keep it until a scroll.
  const isFocused = useIsFocused()
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      stickyHeaderIndices={isFocused ? headerIndices : undefined}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  )
}
