import { useTranslation } from 'react-i18next'

import { formatHitFactor } from '../../../../domain/scoring.js'
import { getWallClockDate } from '../../../../domain/sessionDay.js'
import { formatDate } from '../../../../tools/dates.js'
import { joinDetails } from '../../../../tools/text.js'
import { formatSeconds } from '../../../../tools/time.js'
import { ListRow, Text, TimeText } from '../../../../ui/index.js'

/** A run as it will be in the log, so that a wrong column or date order shows before the import. */
export function SampleRun ({ session, result: { firstShotMs, totalMs, intervals, score } }) {
  const { t } = useTranslation()
  const hitFactor = score?.hitFactor ?? null
  const labels = joinDetails([t(`common.mode.${session.mode}`), session.firearmName])
  const details = joinDetails([
    intervals.length > 0 && t('common.shotCount', { count: intervals.length }),
    firstShotMs !== null && t('transfer.preview.firstShot', { seconds: formatSeconds(firstShotMs) }),
    hitFactor !== null && t('transfer.preview.hitFactor', { hitFactor: formatHitFactor(hitFactor) })
  ])

  return (
    <ListRow
      testID="sample-run"
      title={session.drillType}
      subtitle={formatDate(getWallClockDate(session))}
      right={<TimeText timeMs={totalMs ?? firstShotMs} />}
    >
      <Text color="secondary" numberOfLines={1}>{labels}</Text>
      {details !== '' && <Text>{details}</Text>}
    </ListRow>
  )
}
