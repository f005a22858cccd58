import { IconText } from '../../ui/index.js'

/** A change in words, with an arrow that follows the sign of `change`. */
export function TrendText ({ change, isImprovement, children }) {
  const icon = ['trending-down', 'trending-neutral', 'trending-up'][Math.sign(change) + 1]
  return <IconText icon={icon} color={isImprovement ? 'success' : 'secondary'}>{children}</IconText>
}
