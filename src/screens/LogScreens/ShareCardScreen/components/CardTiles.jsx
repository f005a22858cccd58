import { max } from 'd3-array'
import { G, Rect } from 'react-native-svg'

import { FONTS } from '../../../../styles/index.js'
import { CARD_COLORS, CONTENT_WIDTH, PANEL_GAP, PANEL_RADIUS, getNumberWidth } from '../cardStyle.js'
import { CardText } from './CardText.jsx'

export const TILE_HEIGHT = 168
const PADDING = 20
const MAX_FONT_SIZE = 100

/** One row of up to three `statistics` in equal tiles, at the largest font size at which all fit. */
export function CardTiles ({ statistics }) {
  const width = (CONTENT_WIDTH + PANEL_GAP) / statistics.length - PANEL_GAP
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    (width - 2 * PADDING) / max(statistics, ({ value }) => getNumberWidth(value))
  )

  return statistics.map(({ label, value }, index) => (
    <G key={label} transform={`translate(${index * (width + PANEL_GAP)} 0)`}>
      <Rect width={width} height={TILE_HEIGHT} rx={PANEL_RADIUS} fill={CARD_COLORS.card} />
      <CardText x={width / 2} y={52} textAnchor="middle" fontSize={34}>{label}</CardText>
      <CardText x={width / 2} y={142} textAnchor="middle" color="text" fontFamily={FONTS.time} fontSize={fontSize}>
        {value}
      </CardText>
    </G>
  ))
}
