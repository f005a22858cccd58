import { useTranslation } from 'react-i18next'

import { formatDate } from '../../../../tools/dates.js'
import { SectionTitle, Text, Tile, TileGrid } from '../../../../ui/index.js'

/** The file's first run as it was understood, so that a wrong column or date order shows before the import. */
export function SampleRun ({ sessions }) {
  const { t } = useTranslation()
  const session = sessions.find(({ runs }) => runs.length > 0)
  if (!session) return null

  const [run] = session.runs
  const details = [
    formatDate(session.timeMs),
    session.drillType,
    session.firearmName ?? t('common.noFirearm'),
    t(`common.mode.${session.mode}`)
  ]
  return (
    <>
      <SectionTitle>{t('transfer.preview.sampleTitle', { row: run.rowNumber })}</SectionTitle>
      <Text color="secondary">{details.join(' · ')}</Text>
      <TileGrid>
        <Tile label={t('transfer.fields.firstShotMs')} timeMs={run.firstShotMs} isEstimated={run.isStartEstimated} />
        <Tile label={t('transfer.fields.totalMs')} timeMs={run.totalMs} isEstimated={run.isStartEstimated} />
      </TileGrid>
    </>
  )
}
