import { exportLog, importSessions, previewImport, readImportFile } from '../../src/store/transfer/index.js'

/** Reads `text` as a picked file on a test store, and returns the preview. */
export async function previewText ({ dispatch }, text, options, taskOptions) {
  const bytes = Buffer.from(text)
  const document = { name: 'log.csv', byteCount: bytes.length, readBytes: async () => bytes }
  const { table, layout, columnKeys } = await dispatch(readImportFile(document, taskOptions))
  return dispatch(previewImport(table, { layout, columnKeys, ...options }, taskOptions))
}

/** Previews and imports `text`, and returns the summary with the bad rows. */
export async function importText (device, text, options, taskOptions) {
  const preview = await previewText(device, text, options, taskOptions)
  return { ...await device.dispatch(importSessions(preview, 'log.csv', taskOptions)), errors: preview.errors }
}

/** The text of the exported file, with its byte order mark. */
export async function exportText ({ dispatch, platform }, filter, taskOptions) {
  const [{ uri }] = await dispatch(exportLog(filter, taskOptions))
  return Buffer.from(platform.files.contents.get(uri)).toString()
}

/** Empties a test store, which is much faster than creating another. */
export function clearLog ({ database }) {
  return database.runTransaction(transaction => {
    for (const tableName of database.tableNames.filter(name => name !== 'properties'))
      transaction.executeSql(`DELETE FROM ${tableName}`)
  })
}
