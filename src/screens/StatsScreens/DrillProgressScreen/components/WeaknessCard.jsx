import { useTranslation } from 'react-i18next'

import { formatSeconds } from '../../../../tools/time.js'
import { Card, Text } from '../../../../ui/index.js'

/** Shows the result of findWeakness. */
export function WeaknessCard ({ status, part, lossMs = 0, missingRunCount }) {
  const { t } = useTranslation()
  const label = t('stats.drill.weakness.title')
  return (
    <Card role="group" aria-label={label}>
      <Text variant="label" color="highlight">{part ? t(`stats.drill.weakness.parts.${part}`) : label}</Text>
      <Text color="secondary">
        {t(`stats.drill.weakness.${status}`, { seconds: formatSeconds(lossMs), count: missingRunCount })}
      </Text>
    </Card>
  )
}
