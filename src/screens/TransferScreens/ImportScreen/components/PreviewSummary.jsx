import { useTranslation } from 'react-i18next'

import { IconText } from '../../../../ui/index.js'
import { TransferCounts } from '../../components/TransferCounts.jsx'

const MAX_NAME_COUNT = 5

export function PreviewSummary ({ summary }) {
  const { t } = useTranslation()
  const { newFirearmNames } = summary
  const names =
    newFirearmNames.slice(0, MAX_NAME_COUNT).join(', ') + (newFirearmNames.length > MAX_NAME_COUNT ? '…' : '')
  const lines = [
    { name: 'existingCount', icon: 'check-all', count: summary.existingRunCount },
    { name: 'deletedCount', icon: 'trash-can-outline', count: summary.deletedRunCount },
    { name: 'newFirearms', icon: 'pistol', count: newFirearmNames.length },
    { name: 'newDrills', icon: 'target', count: summary.drillCount },
    { name: 'newRoutines', icon: 'format-list-checks', count: summary.routineCount }
  ]

  return (
    <>
      {summary.sessionCount > 0 && <TransferCounts summary={summary} />}
      {lines.map(({ name, icon, count }) => count > 0 && (
        <IconText key={name} icon={icon}>{t(`transfer.preview.${name}`, { count, names })}</IconText>
      ))}
    </>
  )
}
