import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { getCountedShots, getShotCountDifference } from '../../../../domain/shots.js'
import { formatSeconds } from '../../../../tools/time.js'
import { IconText, Text } from '../../../../ui/index.js'
import { ParResult } from '../../../components/ParResult.jsx'
import { PersonalBest } from './PersonalBest.jsx'

function getNote (run, isParOnly, t) {
  if (run.status === 'aborted') return t('timer.aborted')
  if (run.status === 'noShots') return t(isParOnly ? 'timer.untimed' : 'timer.noShots')
  if (run.isStartEstimated) return t('timer.estimatedStart')
  if (run.shotMode === 'single' || getShotCountDifference(run) === 0) return null
  return t('timer.unexpectedShotCount', { count: run.expectedShotCount })
}

/** What the shooter should know about an ended run: its par result, a personal best, or why its time is in doubt. */
export const RunFeedback = memo(function RunFeedback ({ run, isParOnly }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const note = getNote(run, isParOnly, t)
  const isFirstShotShown = getCountedShots(run).length > 1 && !run.isStartEstimated
  return (
    <View style={styles.root}>
      {isFirstShotShown && <Text>{t('timer.firstShotAt', { seconds: formatSeconds(run.firstShotMs) })}</Text>}
      <ParResult run={run} variant="label" />
      <PersonalBest runId={run.id} />
      {note !== null && <IconText icon="information-outline" color="secondary">{note}</IconText>}
    </View>
  )
})

function createStyles ({ unit }) {
  return { root: { alignItems: 'center', gap: unit / 2 } }
}
