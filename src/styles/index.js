export * from './themeContext.js'
export * from './themes.js'
export * from './useIsShortScreen.js'
