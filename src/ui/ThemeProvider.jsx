import { StatusBar } from 'react-native'

import { THEMES, ThemeContext } from '../styles/index.js'

export function ThemeProvider ({ themeName, children }) {
  const theme = THEMES[themeName]
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  )
}
