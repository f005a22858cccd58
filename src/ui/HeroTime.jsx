import { LIMITS } from '@beepmark/protocol'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Text as NativeText, TextInput, View } from 'react-native'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'

import { useIsShortScreen, useStyles, useTheme } from '../styles/index.js'
import { formatSeconds } from '../tools/time.js'
import { Text } from './Text.jsx'

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput)

// Five characters fill a 360 pt screen at this size, and six fill it at the theme's hero size.
const ENLARGED_FONT_SIZE = 140
const MAX_ENLARGED_LENGTH = 5
// Both are fractions of fontSize. iOS shifts text whose lineHeight is below the font's, so margins trim the line.
const NATURAL_LINE_HEIGHT = 1.18
const LINE_TRIM = 0.19

const getRowStyle = fontSize =>
  ({ height: Math.ceil(fontSize * NATURAL_LINE_HEIGHT), marginVertical: -Math.round(fontSize * LINE_TRIM) })

function useMaxFontSize () {
  const { fontSize } = useTheme().type.hero
  return useIsShortScreen() ? fontSize : ENLARGED_FONT_SIZE
}

/** The Timer's main display, holding `timeMs`. `isEstimated` adds the mark of an estimated start. */
export function HeroTime ({ label, timeMs, color = 'text', isEstimated }) {
  const { t } = useTranslation()
  const theme = useTheme()
  const styles = useStyles(createStyles)
  const maxFontSize = useMaxFontSize()
  const text = formatSeconds(timeMs)
  const isEnlarged = text.length + (isEstimated ? 1 : 0) <= MAX_ENLARGED_LENGTH

  return (
    <View role="group" aria-label={label} style={[styles.row, getRowStyle(maxFontSize)]}>
      {Boolean(isEstimated) && (
        <Text
          variant={isEnlarged ? 'display' : 'label'}
          color={color}
          role="img"
          aria-label={t('common.estimatedStart')}
        >
          ≈
        </Text>
      )}
      <NativeText
        testID="time"
        allowFontScaling={false}
        style={[styles.digits, { color: theme.colors[color] }, isEnlarged && { fontSize: maxFontSize }]}
      >
        {text}
      </NativeText>
    </View>
  )
}

/**
 * The main display while it counts up from `zeroTimeMs` on `clock`'s monotonic time. It runs on the UI thread without
 * rendering. When `zeroTimeMs` is corrected to a later time, the display pauses instead of running backwards.
 */
export function RunningHeroTime ({ label, zeroTimeMs, clock }) {
  const styles = useStyles(createStyles)
  const { fontSize } = styles.digits
  const maxFontSize = useMaxFontSize()
  const elapsedMs = useSharedValue(0)
  const displayedMs = useSharedValue(0)

  useEffect(() => {
    const startMs = clock.getMonotonicTime() - zeroTimeMs
    elapsedMs.set(startMs)
    elapsedMs.set(
      withTiming(LIMITS.maxRunMs, {
        duration: LIMITS.maxRunMs - startMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never
      })
    )
  }, [clock, elapsedMs, zeroTimeMs])

  useAnimatedReaction(() => elapsedMs.get(), timeMs => displayedMs.set(Math.max(displayedMs.get(), timeMs)))
  const text = useDerivedValue(() => (displayedMs.get() / 1000).toFixed(2))
  const animatedProps = useAnimatedProps(() => ({ text: text.get() }))
  const sizeStyle = useAnimatedStyle(() => ({
    fontSize: text.get().length <= MAX_ENLARGED_LENGTH ? maxFontSize : fontSize
  }))

  return (
    <View style={[styles.row, getRowStyle(maxFontSize)]}>
      <AnimatedTextInput
        readOnly
        aria-label={label}
        allowFontScaling={false}
        defaultValue={formatSeconds(0)}
        animatedProps={animatedProps}
        style={[styles.digits, styles.input, sizeStyle]}
      />
    </View>
  )
}

function createStyles ({ colors, type }) {
  const { fontFamily, fontSize, fontVariant } = type.hero
  return {
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    digits: { fontFamily, fontSize, fontVariant, color: colors.text, textAlign: 'center', includeFontPadding: false },
    input: { width: '100%', height: '100%', padding: 0 }
  }
}
