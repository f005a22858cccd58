import { useTranslation } from 'react-i18next'

import { formatSeconds } from '../../tools/time.js'
import { IconText, Text } from '../../ui/index.js'

const formatHundredths = value => value.toFixed(2)

const CHANGE_STYLES = {
  faster: { icon: 'trending-down', color: 'success', formatAmount: formatSeconds },
  slower: { icon: 'trending-up', color: 'danger', formatAmount: formatSeconds },
  higher: { icon: 'trending-up', color: 'success', formatAmount: formatHundredths },
  lower: { icon: 'trending-down', color: 'danger', formatAmount: formatHundredths }
}

/**
 * Shows the result of compareSamples or testTrend as the text `${textKey}.${change.status}`, which receives `amount`,
 * `count` (missingRunCount) and `values`. `isNeutral` is for a difference that is neither good nor bad.
 */
export function ChangeText ({ change, textKey = 'stats.change', values, hasIcon = true, isNeutral }) {
  const { t } = useTranslation()
  const { icon, color = 'secondary', formatAmount } = CHANGE_STYLES[change.status] ?? {}
  const amount = formatAmount?.(Math.abs(change.difference))
  const text = t(`${textKey}.${change.status}`, { amount, count: change.missingRunCount, ...values })
  if (isNeutral) return <Text color="secondary">{text}</Text>
  return icon && hasIcon ? <IconText icon={icon} color={color}>{text}</IconText> : <Text color={color}>{text}</Text>
}
