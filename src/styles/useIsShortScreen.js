import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const MIN_TALL_SCREEN_HEIGHT = 720

/** Whether the safe area is so short that pinned controls and the main time must take less of it. */
export function useIsShortScreen () {
  const insets = useSafeAreaInsets()
  return useWindowDimensions().height - insets.top - insets.bottom < MIN_TALL_SCREEN_HEIGHT
}
