import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDayRange } from '../../../../tools/dates.js'
import { joinDetails } from '../../../../tools/text.js'
import { SectionTitle, Select, Text, Tile, TileGrid } from '../../../../ui/index.js'
import { ChangeText } from '../../../components/ChangeText.jsx'
import { formatMetricValue, getFirearmName } from '../../statsText.js'

function FirearmComparison ({ gaps, firearms }) {
  const { t } = useTranslation()
  const [selectedId, setSelectedId] = useState(null)
  const gap = gaps.find(({ baselineFirearmId }) => baselineFirearmId === selectedId) ?? gaps[0]
  const getName = firearmId => getFirearmName(firearms, firearmId, t)
  const [name, baselineName] = [gap.firearmId, gap.baselineFirearmId].map(getName)

  const renderTile = (label, value, runCount) => runCount > 0 && (
    <Tile label={label} value={formatMetricValue(gap.metric, value)}>
      <Text color="secondary">{t('common.runCount', { count: runCount })}</Text>
    </Tile>
  )

  return (
    <>
      <Text color="secondary">
        {joinDetails([t(`stats.metrics.${gap.metric}.name`), t(`common.modeLong.${gap.mode}`)])}
        {'\n'}
        {formatDayRange(gap.firstDay, gap.lastDay)}
      </Text>
      <TileGrid>
        {renderTile(name, gap.value, gap.runCount)}
        {renderTile(baselineName, gap.baselineValue, gap.baselineRunCount)}
      </TileGrid>
      <ChangeText isNeutral change={gap} textKey="stats.drill.firearms" values={{ name, baselineName }} />
      {gaps.length > 1 && (
        <Select
          label={t('stats.drill.firearms.other')}
          options={gaps.map(({ baselineFirearmId: value }) => ({ value, label: getName(value) }))}
          value={gap.baselineFirearmId}
          onChange={setSelectedId}
        />
      )}
    </>
  )
}

/** Shows the results of compareFirearms, one at a time. */
export function FirearmsSection ({ gaps, firearms }) {
  const { t } = useTranslation()
  return (
    <>
      <SectionTitle>{t('stats.drill.firearms.title')}</SectionTitle>
      {gaps.length > 0
        ? <FirearmComparison gaps={gaps} firearms={firearms} />
        : <Text color="secondary">{t('stats.drill.firearms.missing')}</Text>}
    </>
  )
}
