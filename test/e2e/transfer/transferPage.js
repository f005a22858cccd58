import { readFile } from 'node:fs/promises'

import { chooseFiles, pressButton } from '../support/interactions.js'

/** Opens Import from Home. */
export async function openImport (page) {
  await pressButton(page, 'Settings')
  await pressButton(page, 'Import from a spreadsheet')
}

export function chooseCsvFile (page, content, name = 'range log.csv') {
  return chooseFiles(page, /^Choose (CSV|another) file$/, { name, mimeType: 'text/csv', buffer: Buffer.from(content) })
}

/** Takes the file from the open share sheet. */
export async function downloadSharedFile (page) {
  const link = page.getByRole('dialog', { name: 'Share sheet' }).getByRole('link', { name: 'Download' })
  const [download] = await Promise.all([page.waitForEvent('download'), link.click()])
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') }
}
