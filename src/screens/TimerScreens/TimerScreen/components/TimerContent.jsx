import { FlashList } from '@shopify/flash-list'
import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { selectIsRunActive } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { Text } from '../../../../ui/index.js'
import { MicrophoneNotice } from '../../components/MicrophoneNotice.jsx'
import { RunRow } from '../../../components/RunRow.jsx'
import { UnsavedRunsNotice } from '../../../components/UnsavedRunsNotice.jsx'
import { useDeferredSelector } from '../useDeferredSelector.js'
import { SensitivitySlider } from './SensitivitySlider.jsx'
import { TimerDisplay } from './TimerDisplay.jsx'

// New runs are prepended, and keeping the old rows in position would scroll the time off the screen.
const POSITION_OPTIONS = { disabled: true }

function HiddenDuringRun ({ children }) {
  return useDeferredSelector(selectIsRunActive) ? null : children
}

/** A tap that misses Stop must not open an earlier run. */
function InertDuringRun ({ children }) {
  return <View style={{ pointerEvents: useDeferredSelector(selectIsRunActive) ? 'none' : 'auto' }}>{children}</View>
}

const getRunKey = run => run.id

/** The display and the slider, scrolling together with the session's runs, newest first. */
export const TimerContent = memo(function TimerContent ({ listRef, session, runs, level, microphoneFault }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const newestFirstRuns = useMemo(() => [...runs].reverse(), [runs])
  const renderRun = ({ item, index }) => (
    <InertDuringRun>
      <RunRow run={item} isParOnly={session.setup.isParOnly} isHighlighted={index === 0} />
    </InertDuringRun>
  )

  return (
    <FlashList
      ref={listRef}
      data={newestFirstRuns}
      keyExtractor={getRunKey}
      renderItem={renderRun}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={(
        <View style={styles.header}>
          <MicrophoneNotice fault={microphoneFault} />
          <HiddenDuringRun>
            <UnsavedRunsNotice />
          </HiddenDuringRun>
          <TimerDisplay session={session} lastSavedRun={runs.at(-1)} />
          <SensitivitySlider session={session} level={level} />
        </View>
      )}
      ListEmptyComponent={(
        <HiddenDuringRun>
          <Text color="secondary" align="center" style={styles.empty}>
            {t('timer.noRuns')}
          </Text>
        </HiddenDuringRun>
      )}
    />
  )
})

function createStyles ({ colors, unit }) {
  return {
    header: { gap: unit, borderBottomWidth: 1, borderColor: colors.divider },
    empty: { padding: unit * 2 }
  }
}
