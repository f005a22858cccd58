import { format } from 'date-fns/format'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { getWallClockDate } from '../../../../domain/sessionDay.js'
import { reportParMadeCount } from '../../../../store/runs/index.js'
import { useEarlierParQuery } from '../../../../store/timer/index.js'
import { useStyles } from '../../../../styles/index.js'
import { formatSeconds } from '../../../../tools/time.js'
import { Card, IconButton, IconText, Text, showToast } from '../../../../ui/index.js'

/** While madeCount is null, + sets it to the run count and − to the run count minus 1. */
function MadeCountQuestion ({ runs }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  // madeCount is updated optimistically, so that each of several consecutive taps applies.
  const [madeCount, setMadeCount] = useState(null)
  const label = t('timer.summary.madeCount')

  function reportCount (count) {
    setMadeCount(count)
    dispatch(reportParMadeCount(runs.map(run => run.id), count)).catch(() => {
      setMadeCount(madeCount)
      showToast(t('common.errors.actionFailed'))
    })
  }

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

export function ParOnlySummary ({ sessionId, runs }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { currentData: earlierPar } = useEarlierParQuery(sessionId)
  const changeMs = earlierPar ? runs[0].parMs - earlierPar.parMs : 0

  return (
    <>
      <MadeCountQuestion runs={runs} />
      {changeMs < 0 && (
        <View style={styles.trend}>
          <IconText icon="trending-down" color="success">
            {t('timer.summary.parLower', {
              seconds: formatSeconds(-changeMs),
              month: format(getWallClockDate(earlierPar), 'MMMM')
            })}
          </IconText>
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
