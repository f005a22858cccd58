import { Circle, G, Path, Rect, Svg } from 'react-native-svg'

import { useTheme } from '../../../../styles/index.js'

/** The mark of assets/icon/mark.svg on a tile of the accent color. */
export function BrandMark () {
  const { colors, unit } = useTheme()
  return (
    <Svg aria-hidden width={unit * 15} height={unit * 15} viewBox="16 16 76 76">
      <Rect x={16} y={16} width={76} height={76} rx={18} fill={colors.accent} />
      <G fill="none" stroke={colors.onAccent} strokeWidth={4.5} strokeLinecap="round">
        <Circle cx={54} cy={58} r={20} />
        <Path d="M48.5 30h11M54 30v7M69 43l3.5-3.5" />
        <Path strokeWidth={3.6} d="M42.8 57v2M48.4 47.5v21M54 51.5v13M59.6 54.5v7M65.2 57v2" />
      </G>
    </Svg>
  )
}
