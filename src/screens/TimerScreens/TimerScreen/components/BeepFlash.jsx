import { useEffect } from 'react'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming
} from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { usePlatform } from '../../../../platformContext.js'
import { selectTimer } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { PAR_TONE, START_TONE } from '../../../../timer/tones.js'

const FADE_MS = 100

const selectHasBeeped = state => selectTimer(state).zeroTimeMs !== null

function selectParTimeMs (state) {
  const { zeroTimeMs, runFields } = selectTimer(state)
  return zeroTimeMs !== null && runFields.parMs ? zeroTimeMs + runFields.parMs : null
}

function showFlash (opacity, { durationMs }) {
  opacity.set(1)
  // The flash is a start and par signal, so it uses ReduceMotion.Never.
  opacity.set(withDelay(durationMs, withTiming(0, { duration: FADE_MS }), ReduceMotion.Never))
}

/** Inverts the screen during the start beep and the par tone. */
export function BeepFlash () {
  const styles = useStyles(createStyles)
  const { clock, timers } = usePlatform()
  const hasBeeped = useSelector(selectHasBeeped)
  const parTimeMs = useSelector(selectParTimeMs)
  const opacity = useSharedValue(0)
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    if (hasBeeped) showFlash(opacity, START_TONE)
  }, [hasBeeped, opacity])

  useEffect(() => {
    if (parTimeMs === null || parTimeMs < clock.getMonotonicTime()) return undefined
    const timerId = timers.setTimeout(() => showFlash(opacity, PAR_TONE), parTimeMs - clock.getMonotonicTime())
    return () => timers.clearTimeout(timerId)
  }, [clock, opacity, parTimeMs, timers])

  return <Animated.View testID="beep-flash" style={[styles.flash, opacityStyle]} />
}

function createStyles ({ colors }) {
  return { flash: { position: 'absolute', inset: 0, backgroundColor: colors.text, pointerEvents: 'none' } }
}
