import { THEMES } from '../../../styles/themes.js'

// The card is drawn in the pixels of its PNG, and looks the same in both themes.
export const CARD_SIZE = { widthPx: 1080, heightPx: 1920 }
export const CARD_MARGIN = 80
export const CONTENT_WIDTH = CARD_SIZE.widthPx - 2 * CARD_MARGIN
export const CARD_COLORS = THEMES.dark.colors
export const PANEL_RADIUS = 36
export const PANEL_GAP = 16

// The advance of a Roboto Condensed Bold digit, in em. A decimal point is about 0.4 digits narrower.
const DIGIT_WIDTH = 0.51

/** The width of a number such as '1.25', in em. */
export const getNumberWidth = text => (text.length - (text.includes('.') ? 0.4 : 0)) * DIGIT_WIDTH
