import { useEffect } from 'react'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming
} from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectTimerPhase } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { START_TONE } from '../../../../timer/tones.js'

const FADE_MS = 100

/** Inverts the screen for as long as the start beep sounds. */
export function BeepFlash () {
  const styles = useStyles(createStyles)
  const isRunning = useSelector(state => selectTimerPhase(state) === 'running')
  const opacity = useSharedValue(0)
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    if (!isRunning) return
    opacity.set(1)
    // The flash is the start signal, so it must also show when the system reduces motion.
    opacity.set(withDelay(START_TONE.durationMs, withTiming(0, { duration: FADE_MS }), ReduceMotion.Never))
  }, [isRunning, opacity])

  return <Animated.View testID="beep-flash" style={[styles.flash, opacityStyle]} />
}

function createStyles ({ colors }) {
  return { flash: { position: 'absolute', inset: 0, backgroundColor: colors.text, pointerEvents: 'none' } }
}
