import { useRef } from 'react'
import { View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'

import { useStyles } from '../styles/index.js'
import { clampNumber } from '../tools/numbers.js'
import { Field } from './Field.jsx'
import { Text } from './Text.jsx'

const THUMB_SIZE = 40
const DRAG_THRESHOLD = 8
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

function InlineField ({ label, valueText, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      <Text color="secondary" style={styles.inlineLabel}>{`${label} ${valueText}`}</Text>
      <View style={styles.inlineControl}>{children}</View>
    </View>
  )
}

/** A stepped slider, set by a tap or a sideways drag. With a custom `track`, it is a single row. */
export function Slider ({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  disabled = false,
  track,
  onChange
}) {
  const styles = useStyles(createStyles)
  const widthRef = useRef(0)
  const percentage = `${((value - min) / (max - min)) * 100}%`

  function changeValue (nextValue) {
    const clampedValue = clampNumber(nextValue, min, max)
    if (!disabled && clampedValue !== value) onChange(clampedValue)
  }

  function handleTouch ({ x }) {
    const fraction = (x - THUMB_SIZE / 2) / (widthRef.current - THUMB_SIZE)
    changeValue(min + Math.round((fraction * (max - min)) / step) * step)
  }

  // With `runOnJS`, Reanimated would still serialize `handleTouch`, which freezes `widthRef` in a debug build.
  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: handleTouch
  })
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD * 2,
    onActivate: handleTouch
  })
  const gesture = useCompetingGestures(panGesture, tapGesture)
  const Frame = track ? InlineField : Field

  return (
    <Frame label={label} valueText={formatValue(value)}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={formatValue(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            changeValue(value + (event.nativeEvent.actionName === 'increment' ? step : -step))}
          onLayout={event => {
            widthRef.current = event.nativeEvent.layout.width
          }}
          style={styles.target}
        >
          {track ?? (
            <View style={styles.track}>
              <View style={[styles.fill, disabled && styles.disabled, { width: percentage }]} />
            </View>
          )}
          <View style={styles.thumbRange}>
            <View style={[styles.thumb, disabled && styles.disabled, { left: percentage }]} />
          </View>
        </View>
      </GestureDetector>
    </Frame>
  )
}

function createStyles ({ colors, tapTarget, unit }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: unit },
    // A two-digit value must not resize the track during a drag.
    inlineLabel: { minWidth: unit * 15.5 },
    inlineControl: { flex: 1 },
    target: { height: tapTarget, justifyContent: 'center' },
    track: { height: unit, borderRadius: unit / 2, overflow: 'hidden', backgroundColor: colors.divider },
    fill: { height: unit, backgroundColor: colors.highlight },
    thumbRange: { position: 'absolute', left: 0, right: THUMB_SIZE },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: THUMB_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.highlight,
      backgroundColor: colors.accent
    },
    disabled: { borderColor: colors.outline, backgroundColor: colors.outline }
  }
}
