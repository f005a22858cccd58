// A tap often replaces the control under the finger: it opens a screen, or opens or closes a dialog.
// The second tap of a double tap must not reach the replacement.
import { createContext, useContext, useId, useState, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

// Android's limit between the two taps.
const DOUBLE_TAP_TIMEOUT_MS = 300
const UNGUARDED_REGION_ID = 'unguarded'
const STYLES = StyleSheet.create({ blocked: { pointerEvents: 'none' } })

const RegionIdContext = createContext(UNGUARDED_REGION_ID)
const TapTrackerContext = createContext(null)

// The state is outside React, because a changing context value at the root would visit every mounted screen on each
// tap.
function createTapTracker () {
  const listeners = new Set()
  let tappedRegionId = null
  let timerId

  function setTappedRegionId (regionId) {
    tappedRegionId = regionId
    listeners.forEach(listener => listener())
  }

  return {
    isBlocked: regionId => tappedRegionId !== null && tappedRegionId !== regionId,
    reportTap (regionId) {
      setTappedRegionId(regionId)
      clearTimeout(timerId)
      timerId = setTimeout(() => setTappedRegionId(null), DOUBLE_TAP_TIMEOUT_MS)
    },
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

export function DoubleTapProvider ({ children }) {
  const [tracker] = useState(createTapTracker)
  return <TapTrackerContext value={tracker}>{children}</TapTrackerContext>
}

/** Returns the function that a control calls on each tap. */
export function useTapReporter () {
  const { reportTap } = useContext(TapTrackerContext)
  const regionId = useContext(RegionIdContext)
  return () => reportTap(regionId)
}

/** A view that ignores touches for DOUBLE_TAP_TIMEOUT_MS after a tap on a control outside it. */
export function DoubleTapGuard ({ style, children }) {
  const regionId = useId()
  const tracker = useContext(TapTrackerContext)
  const isBlocked = useSyncExternalStore(tracker.subscribe, () => tracker.isBlocked(regionId))
  return (
    <View style={[style, isBlocked && STYLES.blocked]}>
      <RegionIdContext value={regionId}>{children}</RegionIdContext>
    </View>
  )
}
