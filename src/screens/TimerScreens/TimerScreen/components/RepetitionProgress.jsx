import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { getSetProgress, selectTimer } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { ProgressBar, Text } from '../../../../ui/index.js'

/** '4 / 10' and a bar: the repetition in progress, or else the number finished. `set` is null before Start. */
export function RepetitionProgress ({ session, runs, set, isLarge }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const hasActiveRun = useSelector(state => selectTimer(state).runFields !== null)
  const { repetitionCount } = session.setup
  const count = getSetProgress(session, runs, set?.runIds ?? []).finishedCount + Number(hasActiveRun)
  return (
    <View role="group" aria-label={t('timer.repetition')} style={isLarge ? styles.column : styles.row}>
      <View style={[styles.counts, isLarge && styles.largeCounts]}>
        <Text variant={isLarge ? 'hero' : 'time'}>{count}</Text>
        <Text variant={isLarge ? 'time' : 'title'} color="secondary">{` / ${repetitionCount}`}</Text>
      </View>
      <View style={!isLarge && styles.bar}>
        <ProgressBar label={t('timer.repetition')} progress={count / repetitionCount} />
      </View>
    </View>
  )
}

function createStyles ({ unit }) {
  return {
    column: { paddingBottom: unit },
    row: { flexDirection: 'row', alignItems: 'center', gap: unit * 1.5 },
    counts: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', marginVertical: -unit },
    largeCounts: { marginTop: -unit * 2.5 },
    bar: { flex: 1 }
  }
}
