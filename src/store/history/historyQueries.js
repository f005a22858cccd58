import { definePagedQuery, defineQuery, getSyncStatesBySessionId } from '../db/index.js'
import { createSessionFilter } from '../sessions/index.js'
import { getStatsBySessionId } from '../stats/index.js'

export const HISTORY_PAGE_SIZE = 25

const FIRST_PAGE_CURSOR = { day: '9999-99', date: '', id: '' }

/** The sessions that match `filter` and precede the cursor, newest first, with their figures and sync state. */
export async function getHistoryPage (database, filter, { day, date, id } = FIRST_PAGE_CURSOR) {
  const { condition, parameters } = createSessionFilter(filter)
  const sessions = await database.query(`
    SELECT sessions.id AS id, drillType, day, date, mode, isGuest, firearms.name AS firearmName
    FROM sessions LEFT JOIN firearms ON firearms.id = firearmId
    WHERE ${condition} AND day <= ? AND (day < ? OR date || sessions.id < ?)
    ORDER BY day DESC, date DESC, sessions.id DESC LIMIT ${HISTORY_PAGE_SIZE}`, [...parameters, day, day, date + id])

  const sessionIds = sessions.map(session => session.id)
  const [stats, syncStatuses] = await Promise.all([
    getStatsBySessionId(database, sessionIds),
    getSyncStatesBySessionId(database, sessionIds)
  ])
  return sessions.map(session => ({ ...session, stats: stats[session.id], syncStatus: syncStatuses[session.id] }))
}

async function getSessionSyncStatus (database, sessionId) {
  return (await getSyncStatesBySessionId(database, [sessionId]))[sessionId]
}

function getNextCursor (page) {
  if (page.length < HISTORY_PAGE_SIZE) return undefined
  const { day, date, id } = page.at(-1)
  return { day, date, id }
}

export const useHistoryInfiniteQuery = definePagedQuery('history', getHistoryPage, {
  initialPageParam: FIRST_PAGE_CURSOR,
  getNextPageParam: getNextCursor
})
export const useSessionSyncStatusQuery = defineQuery('sessionSyncStatus', getSessionSyncStatus)
