import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatHitFactor, getHitFactor } from '../../domain/scoring.js'
import { getCountedShots } from '../../domain/shots.js'
import { formatSeconds } from '../../tools/time.js'
import { IconText, ListRow, TimeText } from '../../ui/index.js'
import { ParResult } from './ParResult.jsx'

function describeRun (run, isParOnly, t) {
  if (run.status === 'aborted') return t('common.run.aborted')
  if (run.status === 'noShots' && isParOnly && run.parMs)
    return t('common.run.parOnly', { seconds: formatSeconds(run.parMs) })
  if (run.status === 'noShots') return t('common.run.noShots')
  const shotCount = getCountedShots(run).length
  if (shotCount > 0) return t('common.shotCount', { count: shotCount })
  return t(run.totalMs === null ? 'common.run.firstShotOnly' : 'common.run.totalOnly')
}

/** One run of a session's list; it opens Run Detail. */
export const RunRow = memo(function RunRow ({ run, isParOnly, isHighlighted }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timeMs = run.status === 'complete' ? run.totalMs ?? run.firstShotMs : null
  const hitFactor = getHitFactor(run)

  return (
    <ListRow
      title={t('common.run.title', { number: run.number })}
      subtitle={describeRun(run, isParOnly, t)}
      right={
        timeMs !== null && (
          <TimeText timeMs={timeMs} color={isHighlighted ? 'highlight' : 'text'} isEstimated={run.isStartEstimated} />
        )
      }
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      <ParResult run={run} />
      {hitFactor !== null && (
        <IconText icon="crosshairs" color="secondary">
          {t('common.run.hitFactor', { hitFactor: formatHitFactor(hitFactor) })}
        </IconText>
      )}
    </ListRow>
  )
})
