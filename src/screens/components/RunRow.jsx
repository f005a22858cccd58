import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatHitFactor } from '../../domain/scoring.js'
import { isUnconfirmed } from '../../domain/shots.js'
import { joinDetails } from '../../tools/text.js'
import { formatSeconds } from '../../tools/time.js'
import { IconText, ListRow, TimeText } from '../../ui/index.js'
import { ParResult } from './ParResult.jsx'
import { PersonalBestMark } from './PersonalBestMark.jsx'
import { UnconfirmedMark } from './UnconfirmedMark.jsx'

function describeRun (run, { kind, shotCount, intervals, totalMs }, t) {
  const soundCount = run.ignoredSounds.length
  if (kind === 'noShots' && soundCount > 0) return t('run.uncountedSounds', { count: soundCount })
  if (run.status !== 'complete') return t(`common.run.${kind}`, { seconds: formatSeconds(run.parMs) })
  if (intervals.length > 0 || shotCount === 1) return t('common.shotCount', { count: shotCount })
  return t(totalMs === null ? 'common.run.firstShotOnly' : 'common.run.totalOnly')
}

/** One run of annotateRuns; it opens Run Detail. */
export const RunRow = memo(function RunRow ({ run }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { result } = run
  const timeMs = run.status === 'complete' ? result.totalMs ?? result.firstShotMs : null
  const timeColor = isUnconfirmed(run) ? 'secondary' : 'text'
  const hitFactor = result.score?.hitFactor ?? null
  const stringName = result.attempt.stringCount > 1 && t('run.string', { number: run.stringIndex + 1 })

  return (
    <ListRow
      title={t('common.run.title', { number: run.number })}
      subtitle={joinDetails([stringName, describeRun(run, result, t)])}
      right={timeMs !== null && <TimeText timeMs={timeMs} color={timeColor} isEstimated={run.isStartEstimated} />}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      <UnconfirmedMark run={run} />
      <ParResult run={run} />
      {hitFactor !== null && (
        <IconText icon="crosshairs" color="secondary">
          {t('common.run.hitFactor', { hitFactor: formatHitFactor(hitFactor) })}
        </IconText>
      )}
      <PersonalBestMark run={run} />
    </ListRow>
  )
})
