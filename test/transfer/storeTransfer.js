import { exportLog, importSessions, previewImport, readImportFile } from '../../src/store/transfer/index.js'

/** Reads `text` as a picked file on a test store, and returns the preview with its `file` and `options`. */
export async function previewText ({ dispatch }, text, optionChanges, taskOptions) {
  const bytes = Buffer.from(text)
  const document = { name: 'log.csv', byteCount: bytes.length, readBytes: async () => bytes }
  const file = await dispatch(readImportFile(document, taskOptions))
  const options = { layout: file.layout, columnKeys: file.columnKeys, ...optionChanges }
  return { ...await dispatch(previewImport(file.table, options, taskOptions)), file, options }
}

/** Previews and imports `text`, and returns the summary with the bad rows. */
export async function importText (device, text, optionChanges, taskOptions) {
  const { file, options, errors } = await previewText(device, text, optionChanges, taskOptions)
  return { ...await device.dispatch(importSessions(file, options, taskOptions)), errors }
}

/** The text of the exported file, with its byte order mark. */
export async function exportText ({ dispatch, platform }, filter, taskOptions) {
  const [{ uri }] = await dispatch(exportLog(filter, taskOptions))
  return Buffer.from(platform.files.contents.get(uri)).toString()
}

/** Empties a test store, which is much faster than creating another. */
export function clearLog ({ database }) {
  return database.runTransaction(transaction => {
    for (const tableName of database.tableNames.filter(name => name !== 'properties')) {
      transaction.executeSql(`DELETE FROM ${tableName}`)
    }
  })
}
