import { expect, test } from '@playwright/test'
import { recordConsoleErrors } from '../consoleErrors.js'
import { APP_STRINGS } from './appStrings.js'
import { checkLayout } from './checkLayout.js'
import { inspectPage } from './inspectPage.js'

const createDocument = body => `<!doctype html>
  <style>
    body { margin: 0; background: #000; color: #fff; font: 20px sans-serif }
    body.light { background: #fff; color: #000 }
    button, input { box-sizing: border-box; min-width: 64px; height: 64px }
    button, input { background: none; color: inherit; font: inherit }
    .scroller { height: 300px; overflow: hidden auto }
    .ellipsis { width: 50px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  </style>
  <p>Title</p>${body}
  <script>
    window.beepmarkDev = {
      getSettings: () => ({ theme: 'dark' }),
      updateSettings: ({ theme }) => { document.body.className = theme }
    }
  </script>`

const VIOLATING_CASES = [
  ['tap-target', 'a 63 pt button', '<button style="height: 63px">Go</button>'],
  ['tap-target', 'a narrow pressable without a role', '<div tabindex="0" style="width: 40px; height: 64px">Go</div>'],
  ['accessible-name', 'a button with only an icon', '<button>\u{F0156}</button>'],
  [
    'accessible-name',
    'a field with only a placeholder',
    '<style>::placeholder { color: #fff }</style><input placeholder="Name">'
  ],
  ['primary-action', 'a primary action at the top', '<button data-testid="primary-action">Go</button>'],
  [
    'primary-action',
    'a primary action below the fold',
    '<button data-testid="primary-action" style="margin-top: 900px">Go</button>'
  ],
  ['text-size', '19 pt text', '<p style="font-size: 19px">Small</p>'],
  ['text-size', 'small text in a dialog', '<div role="dialog" aria-modal="true"><small>Delete?</small></div>'],
  ['text-size', 'a small field value', '<input aria-label="Name" value="Small" style="font-size: 16px">'],
  ['text-size', 'text that a transform shrinks', '<div style="transform: scale(0.75)"><p>Label</p></div>'],
  [
    'text-size',
    'SVG text that its viewBox shrinks',
    '<svg width="100" viewBox="0 0 200 200"><text y="50" font-size="30" fill="#fff">A</text></svg>'
  ],
  [
    'text-size',
    'small text below the fold',
    '<div class="scroller"><p style="margin-top: 2000px; font-size: 12px">Small</p></div>'
  ],
  [
    'text-size',
    'small text that is hidden only from screen readers',
    '<p aria-hidden="true" style="font-size: 12px">Small</p>'
  ],
  [
    'text-size',
    'a row that mounts on scrolling',
    '<div class="scroller" ' +
    'onscroll="this.firstChild.innerHTML = this.scrollTop > 900 ? \'<small>Last</small>\' : \'First\'">' +
    '<div style="height: 2000px">First</div></div>'
  ],
  ['time-size', 'a marked time of 48 pt', '<p data-testid="time" style="font-size: 48px">+1.23</p>'],
  ['time-size', 'an unmarked time of 20 pt', '<p>1.23</p>'],
  ['contrast', 'text at 6.9:1', '<p style="color: #949494">Gray</p>'],
  ['contrast', 'text in a translucent parent', '<div style="opacity: 0.4"><p>Faint</p></div>'],
  [
    'contrast',
    'text over a positioned sibling',
    '<div style="position: relative"><div style="position: absolute; inset: 0; background: #ffd60a"></div>' +
    '<p style="position: relative">On</p></div>'
  ],
  [
    'contrast',
    'SVG text on a shape',
    '<svg><rect width="99" height="99" fill="#ccc"/><text y="50" fill="#fff">A</text></svg>'
  ],
  ['contrast', 'a dim placeholder', '<input aria-label="Name" placeholder="Name">'],
  [
    'horizontal-overflow',
    'a box wider than its vertical scroller',
    '<div class="scroller"><div style="width: 500px; height: 9px"></div></div>'
  ],
  ['clipped-text', 'a clipped time', '<div style="width: 90px; overflow: hidden; font-size: 64px">119.99</div>'],
  ['clipped-text', 'a time with an ellipsis', '<div class="ellipsis" style="font-size: 64px">119.99</div>'],
  [
    'clipped-text',
    'a time wider than its field',
    '<input aria-label="Time" data-testid="time" value="119.99" style="width: 90px; font-size: 64px">'
  ],
  [
    'clipped-text',
    'a time on two lines',
    '<div style="width: 120px; overflow-wrap: anywhere; font-size: 64px">119.99</div>'
  ],
  [
    'clipped-text',
    'an app label with an ellipsis',
    `<div class="ellipsis">${APP_STRINGS.find(text => /^[\w ]{12,}$/.test(text))}</div>`
  ],
  [
    'clipped-text',
    'a second line outside a fixed height',
    '<div style="width: 80px; height: 24px"><div>First second</div></div>'
  ]
]

const CONFORMING_CASES = [
  [
    'controls at the limits',
    '<button aria-label="Close">\u{F0156}</button><label>Name <input></label><p style="color: #959595">7:1</p>'
  ],
  ['a pinned primary action', '<button data-testid="primary-action" style="position: fixed; bottom: 0">Go</button>'],
  [
    'times in a sentence and on a chart axis',
    '<p>Best <b>1.23</b> today</p><svg><text y="30" fill="#fff">1.23</text></svg>'
  ],
  ['user text with an ellipsis', '<div class="ellipsis">A very long firearm name</div>'],
  [
    'a horizontal scroller',
    '<div style="overflow: auto hidden"><p style="width: 900px; text-align: right">Chip</p></div>'
  ],
  ['the share card', '<div role="img" data-testid="share-card"><small>1.23</small></div>'],
  ['the screen behind a dialog', '<small>Small</small><div role="dialog" aria-modal="true">Delete?</div>'],
  ['a covered screen', '<div aria-hidden="true" style="height: 90vh"><small>Small</small></div>']
]

test.describe('layout checker', () => {
  test('reports each kind of violation under its own rule and no other', async ({ page }) => {
    for (const [ruleName, description, body] of VIOLATING_CASES) {
      await page.setContent(createDocument(body))
      expect.soft(await inspectPage(page), description).toEqual([expect.stringMatching(`^${ruleName}: `)])
    }
  })

  test('accepts pages that meet the rules or are exempt', async ({ page }) => {
    for (const [description, body] of CONFORMING_CASES) {
      await page.setContent(createDocument(body))
      expect.soft(await inspectPage(page), description).toEqual([])
    }
  })

  test('rejects an empty page, so that a blank screen cannot pass', async ({ page }) => {
    expect(await inspectPage(page)).toEqual(['empty-screen: no text is visible'])
  })

  test('reports failing variants and console errors, and restores theme and viewport', async ({ context, page }) => {
    recordConsoleErrors(context)
    await page.setViewportSize({ width: 400, height: 700 })
    await page.setContent(
      createDocument('<p style="width: 380px; color: #fff">White</p><script>console.error("Broken")</script>')
    )

    const { actual: violations } = await checkLayout(page, 'checker').catch(error => error.matcherResult)

    expect(violations).toEqual([
      expect.stringMatching(/^horizontal-overflow: .* \[dark 360×640, light 360×640]$/),
      expect.stringMatching(/^contrast: .* \[light 360×640, light 390×844]$/),
      expect.stringMatching(/^console-error: Broken/)
    ])
    expect(page.viewportSize()).toEqual({ width: 400, height: 700 })
    await expect(page.locator('body')).toHaveClass('dark')
  })
})
