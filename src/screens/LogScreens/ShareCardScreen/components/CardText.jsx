import { Text as SvgText } from 'react-native-svg'

import { FONTS } from '../../../../styles/index.js'
import { CARD_COLORS } from '../cardStyle.js'

export function CardText ({ color = 'secondary', ...textProps }) {
  return <SvgText fill={CARD_COLORS[color]} fontFamily={FONTS.regular} fontSize={38} {...textProps} />
}
