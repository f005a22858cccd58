import { useTranslation } from 'react-i18next'
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg'

import { FONTS, useTheme } from '../../../../styles/index.js'

const SHOT_POSITIONS = [96, 160, 224]
const DECAY_HEIGHTS = [56, 40, 28, 19, 12, 8, 5]

function StartDrawing ({ colors }) {
  const { t } = useTranslation()
  return (
    <>
      <Rect x={30} y={50} width={240} height={96} rx={20} fill={colors.accent} />
      <SvgText x={150} y={113} textAnchor="middle" fontFamily={FONTS.title} fontSize={44} fill={colors.onAccent}>
        {t('guide.startButton')}
      </SvgText>
      <Circle cx={238} cy={146} r={36} fill="none" stroke={colors.text} strokeWidth={4} />
      <Circle cx={238} cy={146} r={20} fill={colors.text} />
    </>
  )
}

function BeepDrawing ({ colors }) {
  return (
    <G strokeLinecap="round" strokeLinejoin="round" strokeWidth={12}>
      <Path d="M58 78h30l42-36v116l-42-36h-30z" fill={colors.text} stroke={colors.text} />
      <Path
        d="M160 74a36 36 0 0 1 0 52M186 52a68 68 0 0 1 0 96M212 30a100 100 0 0 1 0 140"
        fill="none"
        stroke={colors.highlight}
      />
    </G>
  )
}

function ShootDrawing ({ colors }) {
  return (
    <>
      <SvgText x={150} y={100} textAnchor="middle" fontFamily={FONTS.time} fontSize={116} fill={colors.text}>
        1.58
      </SvgText>
      <Rect x={20} y={155} width={260} height={3} fill={colors.outline} />
      {SHOT_POSITIONS.map(x => (
        <G key={x}>
          <Rect x={x} y={120} width={4} height={72} rx={2} fill={colors.highlight} />
          {DECAY_HEIGHTS.map((height, index) => (
            <Rect
              key={height}
              x={x + 7 * (index + 1)}
              y={156 - height / 2}
              width={4}
              height={height}
              rx={2}
              fill={colors.text}
            />
          ))}
        </G>
      ))}
    </>
  )
}

const DRAWINGS = { start: StartDrawing, beep: BeepDrawing, shoot: ShootDrawing }

export function GuideIllustration ({ step }) {
  const Drawing = DRAWINGS[step]
  return <Svg width="100%" height="100%" viewBox="0 0 300 200"><Drawing colors={useTheme().colors} /></Svg>
}
