export * from './themeContext.js'
export * from './themes.js'
