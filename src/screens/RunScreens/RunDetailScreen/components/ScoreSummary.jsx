import { HIT_TYPES } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'

import { formatHitFactor } from '../../../../domain/scoring.js'
import { joinDetails } from '../../../../tools/text.js'
import { Text, Tile, TileGrid } from '../../../../ui/index.js'
import { describePercentage, describeScoring } from '../../resultText.js'

function describeHits (score, t) {
  const hits = HIT_TYPES.filter(hitType => score[hitType] > 0)
    .map(hitType => `${score[hitType]} ${t(`run.score.hits.${hitType}`)}`)
  return [...hits, t(`run.score.${score.powerFactor}`)]
}

/** The score of the attempt that `run` belongs to. It renders nothing without a hit factor. */
export function ScoreSummary ({ run }) {
  const { t } = useTranslation()
  const { score, result } = run.attemptRuns.at(-1) ?? run
  if (!result.score || result.score.hitFactor === null) return null

  const details = [
    ...(score ? describeHits(score, t) : []),
    t('run.score.points', { count: result.score.points }),
    describePercentage(result.score, t)
  ]
  return (
    <TileGrid>
      <Tile label={t('run.hitFactor')} value={formatHitFactor(result.score.hitFactor)}>
        {[joinDetails(details), ...describeScoring(run, result, t)].map(line => (
          <Text key={line} color="secondary">{line}</Text>
        ))}
      </Tile>
    </TileGrid>
  )
}
