import { format } from 'date-fns/format'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { getWallClockDate } from '../../../../domain/sessionDay.js'
import { reportParMadeCount } from '../../../../store/runs/index.js'
import { useEarlierParQuery } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { formatSeconds } from '../../../../tools/time.js'
import { Card, IconButton, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { TrendText } from '../../../components/TrendText.jsx'
import { useAction } from '../../../hooks/useAction.js'

/** Until it is answered, + reports every run as made, and − all but one. */
function MadeCountQuestion ({ runs }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const madeCount = runs.some(run => run.result.par) ? runs.filter(run => run.result.par?.isMade).length : null
  const [reportCount] = useAction(count => dispatch(reportParMadeCount(runs.map(run => run.id), count)))
  const label = t('timer.summary.madeCount')

  return (
    <Card role="group" aria-label={t('timer.summary.madeQuestion')} style={styles.card}>
      <Text color="secondary">{t('timer.summary.madeQuestion')}</Text>
      <View style={styles.row}>
        <IconButton
          isFilled
          icon="minus"
          label={t('common.decrease', { label })}
          disabled={madeCount === 0}
          onPress={() => reportCount((madeCount ?? runs.length) - 1)}
        />
        <Text variant="time" color={madeCount === null ? 'secondary' : 'text'} aria-live="polite">
          {madeCount ?? '?'}
        </Text>
        <IconButton
          isFilled
          icon="plus"
          label={t('common.increase', { label })}
          disabled={madeCount === runs.length}
          onPress={() => reportCount(madeCount === null ? runs.length : madeCount + 1)}
        />
      </View>
    </Card>
  )
}

export function ParOnlySummary ({ sessionId, runs, finishedCount }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { parMs } = runs.at(-1)
  const { currentData: earlierPar } = useEarlierParQuery(sessionId)
  const changeMs = earlierPar ? runs[0].parMs - earlierPar.parMs : 0

  return (
    <>
      <TileGrid>
        <Tile isCompact label={t('timer.par')} color="highlight" timeMs={parMs} />
        <Tile isCompact label={t('timer.summary.repetitions')} value={finishedCount} />
      </TileGrid>
      <MadeCountQuestion runs={runs} />
      {changeMs < 0 && (
        <View style={styles.trend}>
          <TrendText isImprovement change={changeMs}>
            {t('timer.summary.parLower', {
              seconds: formatSeconds(-changeMs),
              month: format(getWallClockDate(earlierPar), 'MMMM')
            })}
          </TrendText>
        </View>
      )}
    </>
  )
}

function createStyles ({ unit }) {
  return {
    card: { gap: 0, paddingVertical: unit },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    trend: { alignItems: 'center' }
  }
}
