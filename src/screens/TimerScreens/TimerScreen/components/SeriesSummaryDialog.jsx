import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectPendingSaves } from '../../../../store/timer/index.js'
import { summarizeSeries } from '../../../../timer/index.js'
import { Button, Dialog, IconText, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { PersonalBest } from './PersonalBest.jsx'

const METRICS = ['firstShot', 'total']

/** Sums up a series of repetitions, once all of its `runs` are saved. `failure` is why it ended early, or null. */
export function SeriesSummaryDialog ({ runs, failure, setup: { repetitionCount, isParOnly }, onDismiss }) {
  const { t } = useTranslation()
  const hasPendingSave = useSelector(state => selectPendingSaves(state).length > 0)
  if (hasPendingSave) return null

  const summary = summarizeSeries(runs)
  const metrics = METRICS.filter(metric => summary[metric])
  return (
    <Dialog
      title={t('timer.summary.title', { count: summary.finishedCount, total: repetitionCount })}
      actions={<Button variant="primary" label={t('common.done')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      {failure !== null && (
        <IconText role="alert" icon="alert-circle-outline" color="danger">
          {t(`timer.failure.${failure}`)}
        </IconText>
      )}
      {summary.parRunCount > 0 && (
        <IconText icon="flag-checkered" variant="label">
          {t('timer.summary.parMade', { count: summary.parMadeCount, total: summary.parRunCount })}
        </IconText>
      )}
      {metrics.map(metric => (
        <PersonalBest key={metric} runId={summary[metric].bestRunId} metric={metric} />
      ))}
      {metrics.map(metric => (
        <TileGrid key={metric}>
          <Tile label={t(`timer.summary.best.${metric}`)} color="highlight" {...summary[metric].best} />
          <Tile label={t(`timer.summary.average.${metric}`)} {...summary[metric].average} />
        </TileGrid>
      ))}
      {metrics.length === 0 && <Text>{t(isParOnly ? 'timer.untimed' : 'timer.noShots')}</Text>}
    </Dialog>
  )
}
