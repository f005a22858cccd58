import { format } from 'date-fns/format'

import { CATALOG_SCHEMAS, createFileWriter, formatCatalogLine, formatSessionLines } from '../../../csv/index.js'
import { createPlaceholders, runTransaction, splitIntoChunks } from '../../db/index.js'
import { createSessionFilter } from '../../sessions/index.js'
import { createProgressReporter } from '../progress.js'

const PAGE_SESSION_COUNT = 50

async function loadRunsBySessionId (database, sessions) {
  const ids = sessions.map(session => session.id)
  const runsBySessionId = new Map(ids.map(id => [id, []]))
  const runs = await database.findRecords(
    'run',
    `sessionId IN (${createPlaceholders(ids)}) ORDER BY sessionId, beepAt, id`,
    ids
  )
  for (const run of runs) runsBySessionId.get(run.sessionId).push(run)
  return runsBySessionId
}

// The transaction writes nothing; it keeps a pull from changing the log between pages.
const formatLog = (filter, taskOptions) => runTransaction(async (transaction, { platform }) => {
  const reportProgress = createProgressReporter(platform, taskOptions)
  const { condition, parameters } = createSessionFilter(filter)
  const sessions = await transaction.findRecords('session', `${condition} ORDER BY date, id`, parameters)
  const firearmsById = new Map((await transaction.findRecords('firearm')).map(firearm => [firearm.id, firearm]))
  const writer = createFileWriter(platform.locale)
  let sessionCount = 0

  for (const page of splitIntoChunks(sessions, PAGE_SESSION_COUNT)) {
    const runsBySessionId = await loadRunsBySessionId(transaction, page)
    for (const session of page) {
      const records = { session, firearm: firearmsById.get(session.firearmId), runs: runsBySessionId.get(session.id) }
      for (const line of formatSessionLines(records, platform.locale)) writer.addLine(line, session.id)
      await reportProgress(++sessionCount / sessions.length)
    }
  }
  const usedFirearmIds = new Set(sessions.map(session => session.firearmId))
  for (const entity of filter ? [] : Object.keys(CATALOG_SCHEMAS)) {
    for (const record of await transaction.findRecords(entity, '1 ORDER BY name, id')) {
      if (!usedFirearmIds.has(record.id)) writer.addLine(formatCatalogLine(entity, record, platform.locale))
    }
  }
  return writer.getTexts()
})

/**
 * Writes the sessions that match `filter` to temporary CSV files, and returns `[{ uri, mimeType, fileName }]` for the
 * share sheet. Without `filter` it adds drills, routines and unused firearms. There is one file unless the log exceeds
 * what a single import accepts.
 */
export const exportLog = (filter, taskOptions) => async (dispatch, getState, { platform }) => {
  const texts = await dispatch(formatLog(filter, taskOptions))
  const baseName = `beepmark-${format(platform.clock.getTime(), 'yyyy-MM-dd')}`
  return Promise.all(texts.map(async (text, index) => {
    const fileName = texts.length > 1 ? `${baseName}-part-${index + 1}.csv` : `${baseName}.csv`
    return { uri: await platform.files.writeTemporaryFile(fileName, text), mimeType: 'text/csv', fileName }
  }))
}
