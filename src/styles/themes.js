// Every text color has a contrast of at least 7:1 on background, card and button; onAccent has it on accent.
const COLORS = {
  dark: {
    background: '#000000',
    card: '#17191C',
    button: '#2A2D32',
    divider: '#3A3E44',
    outline: '#8A8F98',
    text: '#FFFFFF',
    secondary: '#C4C8CE',
    accent: '#FFD60A',
    onAccent: '#000000',
    highlight: '#FFD60A',
    success: '#5BE584',
    danger: '#FFB4AB',
    backdrop: 'rgba(0, 0, 0, 0.72)',
    ripple: 'rgba(128, 128, 128, 0.4)'
  },
  light: {
    background: '#FFFFFF',
    card: '#F1F2F4',
    button: '#DFE1E5',
    divider: '#C4C8CE',
    outline: '#5F646C',
    text: '#000000',
    secondary: '#3A3E44',
    accent: '#FFD60A',
    onAccent: '#000000',
    highlight: '#593C00',
    success: '#004D1F',
    danger: '#8A0000',
    backdrop: 'rgba(0, 0, 0, 0.55)',
    ripple: 'rgba(0, 0, 0, 0.2)'
  }
}

// Family names are the PostScript names, which are also the file names in assets/fonts.
export const FONTS = {
  regular: 'Roboto-Regular',
  bold: 'Roboto-Bold',
  title: 'RobotoSlab-Bold',
  time: 'RobotoCondensed-Bold'
}

const TYPE_SCALE = {
  body: { fontFamily: FONTS.regular, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONTS.title, fontSize: 26, lineHeight: 34 },
  display: { fontFamily: FONTS.title, fontSize: 36, lineHeight: 46 },
  time: { fontFamily: FONTS.time, fontSize: 64, lineHeight: 72, fontVariant: ['tabular-nums'] },
  hero: { fontFamily: FONTS.time, fontSize: 112, lineHeight: 124, fontVariant: ['tabular-nums'] }
}

function createTheme (name) {
  return {
    name,
    isDark: name === 'dark',
    colors: COLORS[name],
    type: TYPE_SCALE,
    unit: 8,
    radius: 16,
    tapTarget: 64,
    iconSize: 28
  }
}

export const THEMES = { dark: createTheme('dark'), light: createTheme('light') }
