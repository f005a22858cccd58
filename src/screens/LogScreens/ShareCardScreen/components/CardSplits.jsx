import { greatest, max } from 'd3-array'
import { useTranslation } from 'react-i18next'
import { G, Rect } from 'react-native-svg'

import { FONTS } from '../../../../styles/index.js'
import { CARD_COLORS, CONTENT_WIDTH, PANEL_RADIUS, getNumberWidth } from '../cardStyle.js'
import { CardText } from './CardText.jsx'

const PADDING = 24
const TITLE_HEIGHT = 84
const CELL_GAP = 4
const COLUMN_COUNTS = [2, 3, 4, 5, 6, 8, 10]
const MAX_FONT_SIZE = 100
const LABEL_FONT_SIZE = 28
const MAX_LABELED_COUNT = 18
// The height of a digit, in em.
const DIGIT_HEIGHT = 0.71

/** The grid that gives the values of `splits` the largest font size within `height`. */
function createGridLayout (splits, height, labelHeight) {
  const numberWidth = max(splits, split => getNumberWidth(split.value))
  const layouts = COLUMN_COUNTS.map(columnCount => {
    const cellWidth = (CONTENT_WIDTH - 2 * PADDING) / columnCount
    const cellHeight = height / Math.ceil(splits.length / columnCount)
    const fontSize = Math.min(MAX_FONT_SIZE, 0.8 * cellWidth / numberWidth, 0.85 * (cellHeight - labelHeight))
    return { columnCount, cellWidth, cellHeight, fontSize }
  })
  return greatest(layouts, layout => layout.fontSize)
}

/** Every interval of a run in reading order. A draw, transition or reload has a filled cell. */
export function CardSplits ({ splits, height }) {
  const { t } = useTranslation()
  const hasLabels = splits.length <= MAX_LABELED_COUNT
  const labelHeight = hasLabels ? 1.3 * LABEL_FONT_SIZE : 0
  const { columnCount, cellWidth, cellHeight, fontSize } =
    createGridLayout(splits, height - TITLE_HEIGHT - PADDING, labelHeight)
  const textTop = (cellHeight - CELL_GAP - labelHeight - DIGIT_HEIGHT * fontSize) / 2
  const textProps = { x: (cellWidth - CELL_GAP) / 2, textAnchor: 'middle' }

  function renderCell ({ label, value, isEmphasized }, index) {
    const x = PADDING + (index % columnCount) * cellWidth
    const y = TITLE_HEIGHT + Math.floor(index / columnCount) * cellHeight
    return (
      <G key={index} transform={`translate(${x} ${y})`}>
        {isEmphasized && (
          <Rect width={cellWidth - CELL_GAP} height={cellHeight - CELL_GAP} rx={14} fill={CARD_COLORS.button} />
        )}
        {hasLabels && (
          <CardText {...textProps} y={textTop + DIGIT_HEIGHT * LABEL_FONT_SIZE} fontSize={LABEL_FONT_SIZE}>
            {label}
          </CardText>
        )}
        <CardText
          {...textProps}
          y={textTop + labelHeight + DIGIT_HEIGHT * fontSize}
          color={isEmphasized ? 'accent' : 'text'}
          fontFamily={FONTS.time}
          fontSize={fontSize}
        >
          {value}
        </CardText>
      </G>
    )
  }

  return (
    <>
      <Rect width={CONTENT_WIDTH} height={height} rx={PANEL_RADIUS} fill={CARD_COLORS.card} />
      <CardText x={30} y={60}>{t('shareCard.splitsTitle', { count: splits.length })}</CardText>
      {!hasLabels && (
        <CardText x={CONTENT_WIDTH - 30} y={60} textAnchor="end" color="accent" fontSize={LABEL_FONT_SIZE}>
          {[...new Set(splits.filter(split => split.isEmphasized).map(split => split.label))].join(' · ')}
        </CardText>
      )}
      {splits.map(renderCell)}
    </>
  )
}
