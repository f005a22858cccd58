import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { describeCard } from '../cardContent.js'
import { CARD_COLORS, CARD_SIZE } from '../cardStyle.js'
import { CardDrawing } from './CardDrawing.jsx'
import { CardNames } from './CardNames.jsx'

/**
 * A capture copies a view's pixels, so the view behind `cardRef` is laid out at exactly 1080 × 1920 device pixels.
 * Only its parent is scaled to fit the screen, and a capture ignores the transforms of ancestors.
 */
export function CardPreview ({ content, cardRef }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 })
  const pointsPerPixel = 1 / PixelRatio.get()
  const size = { width: CARD_SIZE.widthPx * pointsPerPixel, height: CARD_SIZE.heightPx * pointsPerPixel }
  const scale = Math.min(availableSize.width / size.width, availableSize.height / size.height)

  return (
    <View style={styles.container} onLayout={event => setAvailableSize(event.nativeEvent.layout)}>
      <View
        accessible
        role="img"
        testID="share-card"
        aria-label={t('shareCard.label', { description: describeCard(content) })}
        style={[styles.frame, { width: size.width * scale, height: size.height * scale }]}
      >
        <View style={[size, styles.scaler, { transform: [{ scale }] }]}>
          <View ref={cardRef} collapsable={false} style={[size, styles.card]}>
            <CardDrawing content={content} />
            <CardNames
              drillType={content.drillType}
              firearmName={content.firearmName}
              pointsPerPixel={pointsPerPixel}
            />
          </View>
        </View>
        <View style={styles.border} />
      </View>
    </View>
  )
}

function createStyles ({ colors, radius }) {
  return {
    container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    frame: { position: 'absolute', overflow: 'hidden', borderRadius: radius },
    scaler: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
    card: { backgroundColor: CARD_COLORS.background },
    border: { flex: 1, borderWidth: 2, borderRadius: radius, borderColor: colors.divider }
  }
}
