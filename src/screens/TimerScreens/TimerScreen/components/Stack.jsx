import { View } from 'react-native'

import { useIsShortScreen, useTheme } from '../../../../styles/index.js'

/** A column whose gaps shrink on a short screen, so that the Timer needs no scroll. */
export function Stack ({ children }) {
  const { unit } = useTheme()
  return <View style={{ gap: useIsShortScreen() ? unit / 2 : unit }}>{children}</View>
}
