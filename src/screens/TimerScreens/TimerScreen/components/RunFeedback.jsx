import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCalibrationStatusQuery } from '../../../../store/calibrations/index.js'
import { useStyles } from '../../../../styles/index.js'
import { IconText } from '../../../../ui/index.js'
import { ParResult } from '../../../components/ParResult.jsx'
import { UnconfirmedMark } from '../../../components/UnconfirmedMark.jsx'
import { PersonalBest } from './PersonalBest.jsx'

function getNote ({ result, ignoredSounds, isStartEstimated, needsShotConfirmation }, hasProfile, t) {
  if (result.kind === 'aborted') return t('timer.aborted')
  if (result.kind === 'parOnly') return t('timer.untimed')
  if (result.kind === 'noShots' && ignoredSounds.length > 0) return t('timer.onlyIgnoredSounds')
  if (result.kind === 'noShots') return t(hasProfile ? 'timer.noCalibratedShots' : 'timer.noShots')
  if (isStartEstimated) return t('timer.estimatedStart')
  const hasExtraShots = result.drillShotCount > result.requiredShotCount && !needsShotConfirmation
  return hasExtraShots ? t('timer.unexpectedShotCount', { count: result.requiredShotCount }) : null
}

/** The par result of `run` and, once `isEnded`, its personal bests or the reason that its time is unreliable. */
export function RunFeedback ({ run, isEnded }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const hasProfile = useCalibrationStatusQuery(run.sessionId).data?.hasProfile
  const note = isEnded ? getNote(run, hasProfile, t) : null
  const isCompact = run.result.par !== null || run.result.kind === 'short'
  return (
    <View style={styles.root}>
      <ParResult run={run} variant="label" />
      {isEnded && <PersonalBest sessionId={run.sessionId} runId={run.id} isCompact={isCompact} />}
      {run.status === 'complete' && <UnconfirmedMark run={run} variant="label" isCompact={isCompact} />}
      {note !== null && <IconText icon="information-outline" color="secondary">{note}</IconText>}
    </View>
  )
}

function createStyles ({ unit }) {
  return { root: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: unit } }
}
