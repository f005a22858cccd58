import { sum } from 'd3-array'
import { G, Rect } from 'react-native-svg'

import { FONTS } from '../../../../styles/index.js'
import { CARD_COLORS, CONTENT_WIDTH, PANEL_RADIUS, getFigureWidth } from '../cardStyle.js'
import { CardText } from './CardText.jsx'

const HEIGHT = 220
const GAP = 16
const PADDING = 27
const LABEL_FONT_SIZE = 34
// The mean advance of a label's characters, in em.
const LABEL_CHARACTER_WIDTH = 0.44
const VALUE_FONT_SIZES = [116, 104, 92, 80, 68, 56]

/** One row of `figures`, at the largest font size at which all fit. The tiles share the remaining width. */
export function CardTiles ({ figures }) {
  const getMinWidths = fontSize => figures.map(({ label, value }) =>
    2 * PADDING + Math.max(label.length * LABEL_CHARACTER_WIDTH * LABEL_FONT_SIZE, getFigureWidth(value) * fontSize))
  const getSpareWidth = fontSize => CONTENT_WIDTH - (figures.length - 1) * GAP - sum(getMinWidths(fontSize))
  const fontSize = VALUE_FONT_SIZES.find(size => getSpareWidth(size) >= 0) ?? VALUE_FONT_SIZES.at(-1)
  const widths = getMinWidths(fontSize).map(width => width + getSpareWidth(fontSize) / figures.length)

  return figures.map(({ label, value }, index) => (
    <G key={label} transform={`translate(${sum(widths.slice(0, index)) + index * GAP} 0)`}>
      <Rect width={widths[index]} height={HEIGHT} rx={PANEL_RADIUS} fill={CARD_COLORS.card} />
      <CardText x={widths[index] / 2} y={64} textAnchor="middle" fontSize={LABEL_FONT_SIZE}>{label}</CardText>
      <CardText
        x={widths[index] / 2}
        y={176}
        textAnchor="middle"
        color="text"
        fontFamily={FONTS.time}
        fontSize={fontSize}
      >
        {value}
      </CardText>
    </G>
  ))
}
