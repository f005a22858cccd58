// A tap often replaces the control under the finger: it opens a screen, or opens or closes a dialog.
// The second tap of a double tap must not reach the replacement.
import { createContext, useCallback, useContext, useId, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

// Android's limit between the two taps.
const DOUBLE_TAP_TIMEOUT_MS = 300
const UNGUARDED_REGION_ID = 'unguarded'
const STYLES = StyleSheet.create({ blocked: { pointerEvents: 'none' } })

const RegionIdContext = createContext(UNGUARDED_REGION_ID)
const TappedRegionIdContext = createContext(null)
const ReportTapContext = createContext(null)

export function DoubleTapProvider ({ children }) {
  const [tappedRegionId, setTappedRegionId] = useState(null)
  const timerRef = useRef(null)

  const reportTap = useCallback(regionId => {
    setTappedRegionId(regionId)
    clearTimeout(timerRef.current)
    timerRef.current = setTimeout(() => setTappedRegionId(null), DOUBLE_TAP_TIMEOUT_MS)
  }, [])

  return (
    <ReportTapContext value={reportTap}>
      <TappedRegionIdContext value={tappedRegionId}>{children}</TappedRegionIdContext>
    </ReportTapContext>
  )
}

/** Returns the function that a control calls on each tap. */
export function useTapReporter () {
  const reportTap = useContext(ReportTapContext)
  const regionId = useContext(RegionIdContext)
  return () => reportTap(regionId)
}

/** A view that ignores touches for DOUBLE_TAP_TIMEOUT_MS after a tap on a control outside it. */
export function DoubleTapGuard ({ style, children }) {
  const regionId = useId()
  const isBlocked = ![null, regionId].includes(useContext(TappedRegionIdContext))
  return (
    <View style={[style, isBlocked && STYLES.blocked]}>
      <RegionIdContext value={regionId}>{children}</RegionIdContext>
    </View>
  )
}
