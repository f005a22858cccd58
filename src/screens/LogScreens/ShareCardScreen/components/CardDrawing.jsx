import { useTranslation } from 'react-i18next'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { FONTS } from '../../../../styles/index.js'
import { CARD_COLORS, CARD_MARGIN, CARD_SIZE, CONTENT_WIDTH, PANEL_GAP, getNumberWidth } from '../cardStyle.js'
import { CardChart } from './CardChart.jsx'
import { CardSplits } from './CardSplits.jsx'
import { CardText } from './CardText.jsx'
import { CardTiles, TILE_HEIGHT } from './CardTiles.jsx'

const RIGHT_EDGE = CARD_MARGIN + CONTENT_WIDTH
const PANELS_TOP = 1024
const PANELS_BOTTOM = 1700
const TILES_PER_ROW = 3

// The D, C and A zones of a cardboard target, in centimeters from its top center.
const TARGET_ZONES = [
  'M-7.5 0h15l15 19v19l-15 19h-15l-15 -19v-19z',
  'M-7.5 0h15l7.5 19v14.5l-10 11.5h-10l-10 -11.5v-14.5z',
  'M-2.5 2.5h5l5 16.5v8.5l-5 7.5h-5l-5 -7.5v-8.5z'
]

function BrandBand () {
  const { t } = useTranslation()
  return (
    <G transform="translate(0 1740)">
      <Rect width={CARD_SIZE.widthPx} height={180} fill={CARD_COLORS.accent} />
      <G
        transform={`translate(${CARD_MARGIN + 32} 94)`}
        fill="none"
        stroke={CARD_COLORS.onAccent}
        strokeWidth={8}
        strokeLinecap="round"
      >
        <Circle r={30} />
        <Path d="M0 2v-17M-10 -45h20M24 -24l6 -6" />
      </G>
      <CardText x={CARD_MARGIN + 88} y={112} color="onAccent" fontFamily={FONTS.title} fontSize={66}>
        {t('common.appName')}
      </CardText>
      <CardText x={RIGHT_EDGE} y={104} color="onAccent" fontSize={36} textAnchor="end">
        {t('shareCard.tagline')}
      </CardText>
    </G>
  )
}

/** Fills its parent. Svg truncates a numeric size to whole points, which would leave an unpainted edge in the PNG. */
export function CardDrawing ({ content: { mode, date, note, headline, statistics, chart, splits } }) {
  const { t } = useTranslation()
  const headlineWidth = getNumberWidth(headline.value)
  const headlineFontSize = Math.min(310, Math.floor((CONTENT_WIDTH - 70) / headlineWidth))
  const unitX = CARD_MARGIN + headlineWidth * headlineFontSize
  const tileRows = [statistics.slice(0, -TILES_PER_ROW), statistics.slice(-TILES_PER_ROW)].filter(row => row.length > 0)
  const getRowTop = rowIndex => PANELS_TOP + rowIndex * (TILE_HEIGHT + PANEL_GAP)
  const panelHeight = PANELS_BOTTOM - getRowTop(tileRows.length)

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_SIZE.widthPx} ${CARD_SIZE.heightPx}`}>
      <Rect width={CARD_SIZE.widthPx} height={CARD_SIZE.heightPx} fill={CARD_COLORS.background} />
      <G
        transform="translate(930 250) scale(13.5)"
        fill={CARD_COLORS.accent}
        fillOpacity={0.05}
        stroke={CARD_COLORS.accent}
        strokeOpacity={0.2}
      >
        {TARGET_ZONES.map(outline => (
          <Path key={outline} d={outline} strokeWidth={0.25} strokeLinejoin="round" />
        ))}
      </G>

      <Rect x={CARD_MARGIN} y={120} width={260} height={84} rx={42} fill={CARD_COLORS.accent} />
      <CardText
        x={CARD_MARGIN + 130}
        y={178}
        color="onAccent"
        fontFamily={FONTS.title}
        fontSize={44}
        textAnchor="middle"
      >
        {mode}
      </CardText>
      <CardText x={RIGHT_EDGE} y={178} fontSize={44} textAnchor="end">{date}</CardText>

      <CardText x={CARD_MARGIN} y={712} color="text" fontFamily={FONTS.title} fontSize={52}>{headline.label}</CardText>
      {Boolean(note) && <CardText x={RIGHT_EDGE} y={712} fontSize={44} textAnchor="end">{note}</CardText>}
      <CardText x={CARD_MARGIN - 10} y={968} color="accent" fontFamily={FONTS.time} fontSize={headlineFontSize}>
        {headline.value}
      </CardText>
      {headline.isTime && (
        <CardText x={unitX} y={968} color="accent" fontFamily={FONTS.time} fontSize={130}>
          {t('shareCard.secondsUnit')}
        </CardText>
      )}

      {tileRows.map((row, index) => (
        <G key={index} transform={`translate(${CARD_MARGIN} ${getRowTop(index)})`}><CardTiles statistics={row} /></G>
      ))}
      <G transform={`translate(${CARD_MARGIN} ${getRowTop(tileRows.length)})`}>
        {splits ? <CardSplits splits={splits} height={panelHeight} /> : <CardChart {...chart} height={panelHeight} />}
      </G>
      <BrandBand />
    </Svg>
  )
}
