import { LIMITS } from '@beepmark/protocol'
import { z } from 'zod'

import { MIN_TYPED_TIME_MS } from '../../../domain/shots.js'
import { formatSeconds, parseSeconds, getCentiseconds } from '../../../tools/time.js'

export const ENTRY_TYPES = ['summary', 'shots']
const SUMMARY_FIELD_NAMES = ['firstShot', 'total']

function getTypedEntries (values) {
  const entries = values.entryType === 'shots'
    ? values.shots.map((text, index) => ({ path: ['shots', index], text }))
    : SUMMARY_FIELD_NAMES.map(name => ({ path: [name], text: values[name] }))
  return entries
    .filter(({ text }) => text.trim() !== '')
    .map(({ path, text }) => ({ path, timeMs: parseSeconds(text) }))
}

function findIssues (values, t) {
  const isShotList = values.entryType === 'shots'
  const entries = getTypedEntries(values)
  if (entries.length === 0) {
    return [{ path: isShotList ? ['shots', 0] : ['firstShot'], message: t('run.manual.missingTime') }]
  }

  const rangeMessage = t('common.secondsDialog.range', {
    min: formatSeconds(MIN_TYPED_TIME_MS),
    max: formatSeconds(LIMITS.maxRunMs)
  })
  const outOfRangeEntries = entries.filter(
    ({ timeMs }) => timeMs === null || timeMs < MIN_TYPED_TIME_MS || timeMs > LIMITS.maxRunMs
  )
  if (outOfRangeEntries.length > 0) return outOfRangeEntries.map(({ path }) => ({ path, message: rangeMessage }))

  // A one-shot run's total equals its first shot, but no two shots share a displayed time.
  const minDifference = isShotList ? 1 : 0
  return entries
    .filter(({ timeMs }, index) =>
      index > 0 && getCentiseconds(timeMs) - getCentiseconds(entries[index - 1].timeMs) < minDifference)
    .map(({ path }) => ({ path, message: t(isShotList ? 'run.manual.notIncreasing' : 'run.manual.totalBeforeFirst') }))
}

/** Parses the form's text values into the `times` of saveManualRun. */
export function createManualRunSchema (t) {
  return z
    .object({ entryType: z.enum(ENTRY_TYPES), firstShot: z.string(), total: z.string(), shots: z.array(z.string()) })
    .superRefine((values, context) =>
      findIssues(values, t).forEach(issue => context.addIssue({ code: 'custom', ...issue }))
    )
    .transform(values =>
      values.entryType === 'shots'
        ? { shotTimesMs: getTypedEntries(values).map(entry => entry.timeMs) }
        : { firstShotMs: parseSeconds(values.firstShot), totalMs: parseSeconds(values.total) }
    )
}

export function getManualRunValues (run) {
  const formatTime = timeMs => timeMs ? formatSeconds(timeMs) : ''
  return {
    entryType: 'summary',
    firstShot: formatTime(run?.firstShotMs),
    total: formatTime(run?.totalMs),
    shots: Array(LIMITS.shotsPerRun).fill('')
  }
}
