import { useTranslation } from 'react-i18next'

import { formatDate } from '../../../tools/dates.js'
import { IconText, Tile, TileGrid } from '../../../ui/index.js'

/** The size and the date range of an import or export. */
export function TransferCounts ({ summary: { runCount, sessionCount, firstDate, lastDate } }) {
  const { t } = useTranslation()
  const [first, last] = [firstDate, lastDate].map(formatDate)

  return (
    <>
      <TileGrid>
        <Tile label={t('transfer.runs')} value={t('transfer.count', { value: runCount })} color="highlight" />
        <Tile label={t('transfer.sessions')} value={t('transfer.count', { value: sessionCount })} />
      </TileGrid>
      <IconText icon="calendar-range">{first === last ? first : t('transfer.dateRange', { first, last })}</IconText>
    </>
  )
}
