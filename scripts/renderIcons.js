// Renders assets/icon/mark.svg into the icons and launch images of both native projects.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { chromium } from '@playwright/test'

import { createLaunchOptions } from '../test/e2e/support/browser.js'
import { PROJECT_DIRECTORY } from './project.js'

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const IOS_ASSET_DIRECTORY = 'ios/Beepmark/Images.xcassets'

// An opaque icon shows the central 72 of the mark's 108 units, as an Android launcher does.
const OPAQUE_ICON_STYLE = 'body { background: #000 } svg { scale: 1.5 }'

const images = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    { path: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`, sizePx: 48 * scale, isOpaque: true },
    {
      path: `android/app/src/main/res/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      isOpaque: false
    }
  ]),
  { path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024, isOpaque: true },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSET_DIRECTORY}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    sizePx: 216 * scale,
    isOpaque: false
  }))
]

const markSvg = readFileSync(join(PROJECT_DIRECTORY, 'assets/icon/mark.svg'), 'utf8')
const browser = await chromium.launch(createLaunchOptions())
try {
  const page = await browser.newPage()
  for (const { path, sizePx, isOpaque } of images) {
    await page.setViewportSize({ width: sizePx, height: sizePx })
    await page.setContent(
      `<style>svg { position: fixed; inset: 0 } ${isOpaque ? OPAQUE_ICON_STYLE : ''}</style>${markSvg}`
    )
    await page.screenshot({ path: join(PROJECT_DIRECTORY, path), omitBackground: !isOpaque })
  }
} finally {
  await browser.close()
}
