import { StatusBar } from 'react-native'
import { MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper'

import { THEMES, ThemeContext } from '../styles/index.js'

export function ThemeProvider ({ themeName, children }) {
  const theme = THEMES[themeName]
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={theme.isDark ? MD3DarkTheme : MD3LightTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  )
}
