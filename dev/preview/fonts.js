import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url'
import { fromByteArray } from 'base64-js'

const textFontUrls = import.meta.glob('../../assets/fonts/*.ttf', { eager: true, query: '?url', import: 'default' })

// Android names a font family after its file.
const TEXT_FONTS = Object.entries(textFontUrls).map(([path, url]) => ({ family: path.match(/([^/]+)\.ttf$/)[1], url }))
const FONTS = [...TEXT_FONTS, { family: 'MaterialDesignIcons', url: iconFontUrl }]

export async function loadFonts () {
  await Promise.all(
    FONTS.map(async ({ family, url }) => document.fonts.add(await new FontFace(family, `url("${url}")`).load()))
  )
}

/** Returns @font-face rules with inline data, for an SVG image, which cannot load external resources. */
export async function createEmbeddedFontCss () {
  const rules = await Promise.all(FONTS.map(async ({ family, url }) => {
    const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer())
    return `@font-face { font-family: "${family}"; src: url(data:font/ttf;base64,${fromByteArray(bytes)}); }`
  }))
  return rules.join('\n')
}
