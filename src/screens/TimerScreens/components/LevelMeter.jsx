import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'

import { useStyles, useTheme } from '../../../styles/index.js'
import { convertDbToLevel, getThresholdDb } from '../../../timer/index.js'

// The meter has instant attack and this release time, so that a single shot stays visible.
const FALL_MS = 400
// The minimum bar length, which keeps the meter visible at level 0.
const MIN_VISIBLE_LEVEL = 0.04

/**
 * Shows the shared value `level` (0 to 1) without rendering, and marks the threshold of `sensitivity` unless that is
 * null.
 */
export const LevelMeter = memo(function LevelMeter ({ level, sensitivity }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { danger, success } = useTheme().colors
  const thresholdLevel = sensitivity === null ? 1 : convertDbToLevel(getThresholdDb(sensitivity))
  const displayedLevel = useSharedValue(0)

  useAnimatedReaction(() => level.get(), peakLevel => {
    displayedLevel.set(
      peakLevel >= displayedLevel.get()
        ? peakLevel
        : withTiming(peakLevel, { duration: FALL_MS, easing: Easing.linear })
    )
  })

  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: displayedLevel.get() > thresholdLevel ? danger : success,
    transform: [{ translateX: `${(Math.max(MIN_VISIBLE_LEVEL, displayedLevel.get()) - 1) * 100}%` }]
  }))

  return (
    <View accessible role="img" aria-label={t('timer.levelMeter')} style={styles.root}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      {sensitivity !== null && <View style={[styles.marker, { left: `${thresholdLevel * 100}%` }]} />}
    </View>
  )
})

function createStyles ({ colors, unit }) {
  return {
    root: { height: unit * 2.5, justifyContent: 'center' },
    track: { height: unit * 1.5, borderRadius: unit, overflow: 'hidden', backgroundColor: colors.divider },
    fill: { flex: 1, borderRadius: unit },
    marker: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: unit / 2,
      marginLeft: -unit / 4,
      backgroundColor: colors.text
    }
  }
}
