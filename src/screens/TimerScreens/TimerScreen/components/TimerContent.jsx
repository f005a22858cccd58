import { FlashList } from '@shopify/flash-list'
import { memo, useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { isParOnlySetup } from '../../../../domain/runFields.js'
import { selectIsRunActive } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { Text } from '../../../../ui/index.js'
import { describeLimits } from '../../../components/describeSetup.js'
import { RunRow } from '../../../components/RunRow.jsx'
import { UnsavedRunsNotice } from '../../../components/UnsavedRunsNotice.jsx'
import { MicrophoneNotice } from '../../components/MicrophoneNotice.jsx'
import { useDeferredSelector } from '../useDeferredSelector.js'
import { ParOnlyDisplay } from './ParOnlyDisplay.jsx'
import { RunDisplay } from './RunDisplay.jsx'
import { SensitivitySlider } from './SensitivitySlider.jsx'
import { SetSummary } from './SetSummary.jsx'
import { TimerPrompt } from './TimerPrompt.jsx'

// New runs are prepended, and keeping the old rows in position would scroll the time off the screen.
const SCROLL_ANCHORING = { disabled: true }

/** A tap that misses Stop must not open an earlier run. */
function InertDuringRun ({ children }) {
  const pointerEvents = useDeferredSelector(selectIsRunActive) ? 'none' : 'auto'
  return <View collapsable={false} style={{ pointerEvents }}>{children}</View>
}

const getRunKey = run => run.id
const renderRun = ({ item }) => <InertDuringRun><RunRow run={item} /></InertDuringRun>

/** The display and the slider, scrolling together with the session's other runs, newest first. */
export const TimerContent = memo(function TimerContent ({ savedRuns, level, microphoneFault, ...timerProps }) {
  const { session, runs, savedRunCount, set } = timerProps
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const listRef = useRef(null)
  // FlashList mutates its layouts while rendering, so `rows` must not change in a transition.
  const isRunActive = useSelector(selectIsRunActive)
  const isParOnly = isParOnlySetup(session.setup)
  const ActiveDisplay = isParOnly ? ParOnlyDisplay : RunDisplay
  const Display = set?.hasEnded ? SetSummary : ActiveDisplay
  const limitsText = describeLimits({ ...session.setup, isParOnly }, t)

  const isLastRunDisplayed = Display === RunDisplay && !set && !isRunActive
  const rowCount = isParOnly && set ? 0 : Math.min(savedRunCount, runs.length - Number(isLastRunDisplayed))
  const rows = useMemo(() => savedRuns.slice(0, rowCount).reverse(), [rowCount, savedRuns])

  useEffect(() => {
    if (isRunActive) listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [isRunActive])

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRunKey}
      renderItem={renderRun}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={(
        <View style={[rows.length > 0 && styles.divider, Display === SetSummary && styles.summary]}>
          <View style={styles.notices}>
            <MicrophoneNotice fault={microphoneFault} />
            {!isRunActive && <UnsavedRunsNotice />}
          </View>
          <Display {...timerProps} />
          {Display === RunDisplay && (
            <>
              <SensitivitySlider session={session} level={level} />
              {limitsText !== '' && <Text color="highlight" align="center">{limitsText}</Text>}
              <TimerPrompt {...timerProps} />
            </>
          )}
        </View>
      )}
    />
  )
})

function createStyles ({ colors, unit }) {
  return {
    notices: { gap: unit },
    divider: { borderBottomWidth: 1, borderColor: colors.divider },
    summary: { paddingBottom: unit }
  }
}
