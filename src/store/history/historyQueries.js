import { definePagedQuery, defineQuery, getSyncStatesBySessionId } from '../db/index.js'
import { createSessionFilter } from '../sessions/index.js'
import { getStatsBySessionId } from '../stats/index.js'
import { getDayTotals, getSessionDays, getSessionMonths } from './dayTotals.js'
import { getSessionChange } from './sessionChange.js'

export const HISTORY_PAGE_SIZE = 25

const FIRST_PAGE_CURSOR = { day: '9999-99', date: '', id: '' }

/**
 * The sessions that match `filter` and precede the cursor, newest first, with their statistics and sync state.
 * `dayTotals` covers the session's whole day, also where that day continues on another page; it can be null.
 */
export async function getHistoryPage (database, filter, { day, date, id } = FIRST_PAGE_CURSOR) {
  const { condition, parameters } = createSessionFilter(filter)
  const sessions = await database.query(`
    SELECT sessions.id AS id, drillType, day, date, mode, isGuest, firearms.name AS firearmName
    FROM sessions LEFT JOIN firearms ON firearms.id = firearmId
    WHERE ${condition} AND day <= ? AND (day < ? OR date || sessions.id < ?)
    ORDER BY day DESC, date DESC, sessions.id DESC LIMIT ${HISTORY_PAGE_SIZE}`, [...parameters, day, day, date + id])
  if (sessions.length === 0) return []

  const sessionIds = sessions.map(session => session.id)
  const [stats, syncStatuses, dayTotals] = await Promise.all([
    getStatsBySessionId(database, sessionIds),
    getSyncStatesBySessionId(database, sessionIds),
    getDayTotals(database, { ...filter, firstDay: sessions.at(-1).day, lastDay: sessions[0].day })
  ])
  return sessions.map(session => ({
    ...session,
    stats: stats[session.id],
    syncStatus: syncStatuses[session.id],
    dayTotals: dayTotals.find(totals => totals.day === session.day) ?? null
  }))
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
export const useDayTotalsQuery = defineQuery('dayTotals', getDayTotals)
export const useSessionChangeQuery = defineQuery('sessionChange', getSessionChange)
export const useSessionDaysQuery = defineQuery('sessionDays', getSessionDays)
export const useSessionMonthsQuery = defineQuery('sessionMonths', getSessionMonths)
export const useSessionSyncStatusQuery = defineQuery('sessionSyncStatus', getSessionSyncStatus)
