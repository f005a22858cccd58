import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatSeconds } from '../tools/time.js'
import { Text } from './Text.jsx'

/** A reported time at 64 pt. A null `timeMs` shows a dash; `isEstimated` adds the mark of an estimated start. */
export function TimeText ({ timeMs = null, color, isEstimated }) {
  const { t } = useTranslation()
  if (timeMs === null) return <Text variant="time" color="secondary" testID="time">–</Text>
  return (
    <View style={ROW_STYLE}>
      {Boolean(isEstimated) && (
        <Text variant="display" color={color} role="img" aria-label={t('common.estimatedStart')}>
          ≈
        </Text>
      )}
      <Text variant="time" color={color} testID="time">
        {formatSeconds(timeMs)}
      </Text>
    </View>
  )
}

const ROW_STYLE = { flexDirection: 'row', alignItems: 'center', gap: 2 }
