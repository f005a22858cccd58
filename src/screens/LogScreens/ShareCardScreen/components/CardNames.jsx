import { View } from 'react-native'

import { FONTS } from '../../../../styles/index.js'
import { ImageText } from '../../../../ui/index.js'
import { CARD_COLORS, CARD_MARGIN, CONTENT_WIDTH } from '../cardStyle.js'

const BOX = { left: CARD_MARGIN, top: 224, width: CONTENT_WIDTH, height: 440, gap: 8 }

// At each size the lines hold maxLength capitals, and both names together fit the box.
const DRILL_SIZES = [
  { maxLength: 14, fontSize: 116, lineCount: 2 },
  { maxLength: 24, fontSize: 96, lineCount: 2 },
  { maxLength: Infinity, fontSize: 72, lineCount: 3 }
]
const FIREARM_SIZES = [
  { maxLength: 28, fontSize: 56, lineCount: 2 },
  { maxLength: Infinity, fontSize: 48, lineCount: 2 }
]

/**
 * The names that the shooter typed. They are native text over the drawing, because SVG text neither wraps nor shapes
 * every script.
 */
export function CardNames ({ drillType, firearmName, pointsPerPixel }) {
  const box = Object.fromEntries(Object.entries(BOX).map(([name, pixels]) => [name, pixels * pointsPerPixel]))

  function getSizeProps (text, sizes) {
    const { fontSize, lineCount } = sizes.find(size => text.length <= size.maxLength)
    return { fontSize: fontSize * pointsPerPixel, numberOfLines: lineCount }
  }

  return (
    <View style={{ position: 'absolute', justifyContent: 'center', ...box }}>
      <ImageText fontFamily={FONTS.title} color={CARD_COLORS.text} {...getSizeProps(drillType, DRILL_SIZES)}>
        {drillType}
      </ImageText>
      {firearmName !== null && (
        <ImageText
          fontFamily={FONTS.regular}
          color={CARD_COLORS.secondary}
          {...getSizeProps(firearmName, FIREARM_SIZES)}
        >
          {firearmName}
        </ImageText>
      )}
    </View>
  )
}
