import { HIT_TYPES } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { formatHitFactor, getHitFactor, getPoints } from '../../../../domain/scoring.js'
import { getCountedShots, getShotCountDifference } from '../../../../domain/shots.js'
import { Notice, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { ParResult } from '../../../components/ParResult.jsx'

function describeScore (score, t) {
  const hits = HIT_TYPES.filter(hitType => score[hitType] > 0).map(
    hitType => `${score[hitType]} ${t(`run.score.hits.${hitType}`)}`
  )
  return [...hits, t(`run.score.${score.powerFactor}`), t('run.score.points', { count: getPoints(score) })].join(' · ')
}

export function RunSummary ({ run }) {
  const { t } = useTranslation()
  const hitFactor = getHitFactor(run)
  const shotCounts = {
    expected: t('common.shotCount', { count: run.expectedShotCount ?? 0 }),
    actual: getCountedShots(run).length
  }

  return (
    <>
      <TileGrid>
        <Tile
          label={t('run.firstShot')}
          timeMs={run.firstShotMs}
          isEstimated={run.isStartEstimated}
          color="highlight"
        />
        <Tile label={t('run.total')} timeMs={run.totalMs} isEstimated={run.isStartEstimated} />
        {hitFactor !== null && (
          <Tile label={t('run.hitFactor')} value={formatHitFactor(hitFactor)}>
            <Text color="secondary">{describeScore(run.score, t)}</Text>
          </Tile>
        )}
      </TileGrid>
      <ParResult run={run} variant="label" />
      {run.status !== 'complete' && <Notice message={t(`run.notice.${run.status}`)} />}
      {run.isStartEstimated && <Notice message={t('run.notice.estimated')} />}
      {getShotCountDifference(run) !== 0 && <Notice message={t('run.notice.shotCount', shotCounts)} />}
    </>
  )
}
