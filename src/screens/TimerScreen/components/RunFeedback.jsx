import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { getShotCountDifference } from '../../../tools/shots.js'
import { IconText } from '../../../ui/index.js'
import { ParResult } from '../../components/ParResult.jsx'
import { PersonalBest } from './PersonalBest.jsx'

function getWarning (run, isParOnly, t) {
  if (run.status === 'aborted') return t('timer.aborted')
  if (run.status === 'noShots') return isParOnly ? null : t('timer.noShots')
  if (run.isStartEstimated) return t('timer.estimatedStart')
  return getShotCountDifference(run) === 0 ? null : t('timer.unexpectedShotCount', { count: run.expectedShotCount })
}

/** What the shooter should know about an ended run: its par result, a personal best, or why its time is in doubt. */
export function RunFeedback ({ run, isParOnly }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const warning = getWarning(run, isParOnly, t)
  return (
    <View style={styles.root}>
      <ParResult run={run} variant="label" />
      <PersonalBest runId={run.id} />
      {warning !== null && <IconText icon="information-outline" color="secondary">{warning}</IconText>}
    </View>
  )
}

function createStyles ({ unit }) {
  return { root: { alignItems: 'center', gap: unit / 2 } }
}
