// A tap often replaces the control at the touch position: it opens a screen, or opens or closes a dialog. The second
// tap of a double tap must not activate the replacement.
import { createContext, useContext, useId, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

// The value of Android's ViewConfiguration.getDoubleTapTimeout().
const DOUBLE_TAP_TIMEOUT_MS = 300
// Also covers a late tap on a control that was replaced without a tap, such as Stop when a run ends.
const TARGET_CHANGE_TIMEOUT_MS = 500
const UNGUARDED_REGION_ID = 'unguarded'
const STYLES = StyleSheet.create({ blocked: { pointerEvents: 'none' } })

const RegionIdContext = createContext(UNGUARDED_REGION_ID)
const TapTrackerContext = createContext(null)

// The state is outside React, because a changing context value at the root would visit every mounted screen on each
// tap.
function createTapTracker () {
  const listeners = new Set()
  const timerIdsByRegionId = new Map()
  const notifyListeners = () => listeners.forEach(listener => listener())

  return {
    isBlocked: regionId => [...timerIdsByRegionId.keys()].some(tappedRegionId => tappedRegionId !== regionId),
    blockOtherRegions (regionId, durationMs) {
      clearTimeout(timerIdsByRegionId.get(regionId))
      timerIdsByRegionId.set(regionId, setTimeout(() => {
        timerIdsByRegionId.delete(regionId)
        notifyListeners()
      }, durationMs))
      notifyListeners()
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
  const { blockOtherRegions } = useContext(TapTrackerContext)
  const regionId = useContext(RegionIdContext)
  return () => blockOtherRegions(regionId, DOUBLE_TAP_TIMEOUT_MS)
}

/** Blocks every DoubleTapGuard when `target`, which identifies what the guarded controls act on, changes. */
export function useTapTarget (target) {
  const { blockOtherRegions } = useContext(TapTrackerContext)
  const regionId = useId()
  const previousTargetRef = useRef(target)
  useLayoutEffect(() => {
    if (target !== previousTargetRef.current) blockOtherRegions(regionId, TARGET_CHANGE_TIMEOUT_MS)
    previousTargetRef.current = target
  }, [blockOtherRegions, regionId, target])
}

/** A view that ignores touches for DOUBLE_TAP_TIMEOUT_MS after a tap on a control outside it. */
export function DoubleTapGuard ({ style, children }) {
  const regionId = useId()
  const tracker = useContext(TapTrackerContext)
  const isBlocked = useSyncExternalStore(tracker.subscribe, () => tracker.isBlocked(regionId))
  // Without collapsable={false}, toggling pointerEvents flattens the view and re-parents its native children.
  return (
    <View collapsable={false} style={[style, isBlocked && STYLES.blocked]}>
      <RegionIdContext value={regionId}>{children}</RegionIdContext>
    </View>
  )
}
