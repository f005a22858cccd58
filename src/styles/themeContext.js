import { createContext, useContext, useMemo } from 'react'

import { THEMES } from './themes.js'

export const ThemeContext = createContext(THEMES.dark)

export function useTheme () {
  return useContext(ThemeContext)
}

/** Returns `createStyles(theme)`, recomputed when the theme changes. `createStyles` is a module-level function. */
export function useStyles (createStyles) {
  const theme = useTheme()
  return useMemo(() => createStyles(theme), [createStyles, theme])
}
