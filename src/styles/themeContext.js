import { weakMapMemoize } from '@reduxjs/toolkit'
import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { THEMES } from './themes.js'

export const ThemeContext = createContext(THEMES.dark)

const getStyleSheet = weakMapMemoize((createStyles, theme) => StyleSheet.create(createStyles(theme)))

export function useTheme () {
  return useContext(ThemeContext)
}

/** Returns `createStyles(theme)`, computed once per theme. `createStyles` is a module-level function. */
export function useStyles (createStyles) {
  return getStyleSheet(createStyles, useTheme())
}
