/**
 * Presses the button whose accessible name is the string `name`, or matches the pattern `name`. An open dialog takes
 * precedence.
 */
export function pressButton (page, name) {
  return page.getByRole('button', { name, exact: true }).last().click()
}

export function fillField (page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text)
}

export function getTile (page, name) {
  return page.getByRole('group', { name, exact: true })
}

export function getShotRows (page) {
  return page.getByRole('button', { name: /^Shot \d/ })
}

/** Opens Session Detail of the latest session from Home. */
export function openLastSession (page) {
  return pressButton(page, /Last session/)
}

/** Draws a picture of a target in the page and returns it as a JPEG for a file chooser. */
export async function createTargetPhoto (page, { width, height }) {
  const base64 = await page.evaluate(size => {
    const canvas = Object.assign(document.createElement('canvas'), size)
    const context = canvas.getContext('2d')
    context.scale(size.width / 100, size.height / 100)
    for (const [color, ...rectangle] of [
      ['#5B7048', 0, 0, 100, 100],
      ['#C9A273', 25, 25, 50, 70],
      ['#C9A273', 41, 8, 18, 18],
      ['#222', 48, 50, 2, 2]
    ]) {
      context.fillStyle = color
      context.fillRect(...rectangle)
    }
    return canvas.toDataURL('image/jpeg').split(',')[1]
  }, { width, height })
  return { name: 'target.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') }
}

export async function chooseFiles (page, buttonName, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)])
  await fileChooser.setFiles(files)
}

/** Screens below the frontmost one stay in the DOM, so plain text locators can match them too. */
export function getVisibleText (page, text) {
  return page.getByText(text).filter({ visible: true })
}

export function getPicker (page, name) {
  return page.getByRole('combobox', { name, exact: true })
}

export function chooseOption (page, name) {
  return page.getByRole('radio', { name, exact: true }).click()
}
