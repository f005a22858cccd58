import {
  LIMITS, SHOT_LABELS, courseSchema, drillSchema, firearmSchema, routineSchema
} from '@beepmark/protocol'
import { z } from 'zod'

import {
  booleanType, createDurationType, createIntegerType, createJsonType, createKeywordType, createTextType, dateType,
  distanceType, flagType, hitFactorType, idType, shotNumbersType, shotTimesType, timeOfDayType, timerSetupType,
  timestampType
} from './cells/cellTypes.js'
import { ABORTED_NAMES, guestType, powerFactorOrFlagType, statusType, timerEventType } from './cells/keywordTypes.js'

const runTimeType = createDurationType(0, LIMITS.maxRunMs)
const countType = createIntegerType(0, LIMITS.shotsPerRun)
// Accepts `Draw`, `#2`, `Shot 2`, `2.`, `2nd` and `2/6`.
const ORDINAL_AFFIX_PATTERN = /^(?:shot)? ?#?|(?:\.|st|nd|rd|th| ?(?:\/|of) ?\d+)$/gi
const shotOrdinalType = {
  parse: text => /^draw$/i.test(text) ? 1 : countType.parse(text.replace(ORDINAL_AFFIX_PATTERN, ''))
}
const sensitivityType = createIntegerType(LIMITS.minSensitivity, LIMITS.maxSensitivity)
const utcOffsetType = createIntegerType(-LIMITS.maxUtcOffsetMinutes, LIMITS.maxUtcOffsetMinutes)
const modeType = createKeywordType('invalidMode', {
  live: /^(?:live(?:fire|firing)?|lf?|range)$/,
  dry: /^(?:dry(?:fire|firing|practice)?|df?)$/
})
const sourceType = createKeywordType('invalidValue', { timer: /^timer$/, manual: /^manual$/, import: /^import$/ })
const shotModeType = createKeywordType('invalidValue', { single: /^single(?:shot)?$/, multi: /^multi(?:shot)?$/ })
const parResultType = createKeywordType('invalidValue', { made: /^made$/, missed: /^missed$/ })
const distanceUnitType = {
  ...createKeywordType('invalidValue', { yd: /^(?:yds?|yards?)$/, m: /^(?:m|meters?|metres?)$/ }),
  format: String
}
// Keyed by 1-based position in Shot times followed by Removed shot times.
const shotLabelsType = createJsonType(z.record(z.string().regex(/^(?:[1-9]\d?|100)$/), z.enum(SHOT_LABELS)))

/** The records that no session's row holds, by entity. Each is exported as a row with a `catalogRecord` cell. */
export const CATALOG_SCHEMAS = { firearm: firearmSchema, drill: drillSchema, routine: routineSchema }

const catalogRecordType = createJsonType(z.discriminatedUnion('entity', Object.entries(CATALOG_SCHEMAS).map(
  ([entity, schema]) => schema.omit({ createdAt: true, updatedAt: true }).extend({ entity: z.literal(entity) })
)))

/** A column that users can assign. `synonyms` lists header names (see table/headers.js), most specific first. */
function defineUserColumn (key, header, type, synonyms) {
  return { key, header, type, synonyms: synonyms.split(/\s+/), isAssignable: true }
}

/** A column that is recognized by its own header only. */
function defineExportColumn (key, header, type) {
  return { key, header, type, synonyms: [], isAssignable: false }
}

/** The columns of an exported file, in order. */
export const EXPORT_COLUMNS = [
  defineUserColumn('date', 'Date', dateType, `sessiondate trainingdate practicedate rangedate matchdate datetime
    dateandtime startedat starttime timestamp createdat recordedat day when datum fecha data time`),
  defineUserColumn('mode', 'Mode', modeType, `livedry drylive liveordry dryorlive firemode firetype sessiontype
    trainingtype practicetype type fire modus dryfire livefire`),
  defineUserColumn('firearmName', 'Firearm', createTextType(LIMITS.firearmNameLength),
    'gun firearms guns pistol handgun weapon gunprofile rifle waffe arma arme'),
  defineUserColumn('drillType', 'Drill', createTextType(LIMITS.drillNameLength),
    'drillname drilltype drills exercise stagename stage classifier courseoffire course scenario ubung'),
  defineUserColumn('firstShotMs', 'First shot', runTimeType, `1stshottime timeto1stshot timeto1st drawto1stshot
    drawto1st drawtime draw 1st shot1 shot1time reactiontime ersterschuss`),
  defineUserColumn('totalMs', 'Total', runTimeType, `totaltime finaltime runtime stringtime stagetime drilltime rawtime
    overalltime elapsedtime actualtime time overall elapsed lastshot lastshottime totalduration duration seconds secs
    sec gesamtzeit zeit tiempo tempo temps`),
  defineUserColumn('shotTimesMs', 'Shot times', shotTimesType, `shottime times shots shottimestamps cumulative
    cumulativetime timefromstart timefrombeep timesincestart timesincebeep fromstart frombeep offset timestamps
    timestamp`),
  defineUserColumn('location', 'Location', createTextType(LIMITS.locationLength), 'venue where club range place'),
  defineUserColumn('notes', 'Notes', createTextType(LIMITS.notesLength, { isMultiline: true }),
    'note sessionnotes comments comment remarks bemerkung'),
  defineUserColumn('caliber', 'Caliber', createTextType(LIMITS.caliberLength), 'calibre cal cartridge kaliber'),
  defineUserColumn('division', 'Division', createTextType(LIMITS.divisionLength), 'div'),
  defineUserColumn('parMs', 'Par', createDurationType(LIMITS.minParMs, LIMITS.maxParMs), 'partime'),
  defineUserColumn('powerFactor', 'Power factor', powerFactorOrFlagType,
    'pf majorminor minormajor stagepowerfactor major majorpf mademajor minor minorpf'),
  defineUserColumn('alpha', 'A hits', countType, 'alpha alphas a'),
  defineUserColumn('charlie', 'C hits', countType, 'charlie charlies c'),
  defineUserColumn('delta', 'D hits', countType, 'delta deltas d'),
  defineUserColumn('steel', 'Steel hits', countType, 'steel poppers plates'),
  defineUserColumn('miss', 'Misses', countType, 'miss missed mikes mike m ms'),
  defineUserColumn('noShoot', 'No-shoots', countType, 'noshoot ns'),
  defineUserColumn('procedural', 'Procedurals', countType,
    'procedural proceduralerrors procerrors procerr procs proc pe ftsa fte'),
  defineUserColumn('points', 'Points', createIntegerType(0, 20 * LIMITS.shotsPerRun),
    'totalpoints netpoints totalpts pts rawpoints stagepoints totalscore score total'),
  defineUserColumn('hitFactor', 'Hit factor', hitFactorType, 'hf factor'),
  defineUserColumn('distance', 'Distance', distanceType,
    'dist yards yds yd meters metres range distanz entfernung'),
  defineExportColumn('distanceUnit', 'Distance unit', distanceUnitType),
  defineUserColumn('isGuest', 'Guest shooter', guestType, 'guest guestrun'),
  defineUserColumn('status', 'Run status', statusType, `valid validrun completed ${ABORTED_NAMES.join(' ')}`),
  defineExportColumn('shotMode', 'Shot mode', shotModeType),
  defineExportColumn('expectedShotCount', 'Expected shots', createIntegerType(1, LIMITS.shotsPerRun)),
  defineExportColumn('reloadShots', 'Reload shots', shotNumbersType),
  defineExportColumn('transitionShots', 'Transition shots', shotNumbersType),
  defineExportColumn('removedShotTimesMs', 'Removed shot times', shotTimesType),
  defineExportColumn('labelsByShotNumber', 'Shot labels', shotLabelsType),
  defineExportColumn('ignoredSoundTimesMs', 'Ignored sound times', shotTimesType),
  defineExportColumn('needsShotConfirmation', 'Shots unconfirmed', flagType),
  defineExportColumn('hasUndetectedShots', 'Shots undetected', flagType),
  defineExportColumn('isParOnly', 'Par only', booleanType),
  defineExportColumn('reportedParResult', 'Reported par result', parResultType),
  defineExportColumn('stringNumber', 'String of course', createIntegerType(1, LIMITS.stringsPerCourse)),
  defineExportColumn('source', 'Run source', sourceType),
  defineExportColumn('sensitivity', 'Timer sensitivity', sensitivityType),
  defineExportColumn('startDelayMs', 'Timer start delay', createDurationType(0, LIMITS.maxStartDelayMs)),
  defineExportColumn('isStartEstimated', 'Start estimated', flagType),
  defineExportColumn('setup', 'Timer setup', timerSetupType),
  defineExportColumn('sessionCourse', 'Session course', createJsonType(courseSchema)),
  defineExportColumn('course', 'Run course', createJsonType(courseSchema)),
  defineExportColumn('isFirearmArchived', 'Firearm archived', flagType),
  defineExportColumn('utcOffsetMinutes', 'Beepmark UTC offset', utcOffsetType),
  defineExportColumn('sessionTimestamp', 'Beepmark session time', timestampType),
  defineExportColumn('beepAt', 'Beepmark run time', timestampType),
  defineExportColumn('firearmId', 'Beepmark firearm ID', idType),
  defineExportColumn('sessionId', 'Beepmark session ID', idType),
  defineExportColumn('attemptId', 'Beepmark attempt ID', idType),
  defineExportColumn('runId', 'Beepmark run ID', idType),
  defineExportColumn('catalogRecord', 'Beepmark record', catalogRecordType)
]

export const COLUMNS = [
  ...EXPORT_COLUMNS,
  defineUserColumn('splitsMs', 'Splits', shotTimesType, `splittimes split splittime intervals interval deltatime
    timedelta delta timesincelastshot sincelastshot sincelast reload reloadtime transition transitiontime trans`),
  defineUserColumn('timeOfDay', 'Time of day', timeOfDayType, 'starttime clock time timestamp uhrzeit'),
  defineUserColumn('isDry', 'Dry fire', booleanType, 'dry drypractice dryrun df'),
  defineUserColumn('isLive', 'Live fire', booleanType, 'live liveammo'),
  defineUserColumn('timerEvent', 'Event', timerEventType, 'eventtype'),
  defineUserColumn('shotNumber', 'Shot number', shotOrdinalType,
    'shot shotindex shotidx shotseq shotsequence shotorder schuss'),
  defineUserColumn('runNumber', 'Run number', { parse: text => [text] }, `run runid runindex string stringid
    stringindex rep repetition attempt series serie sessionid session id`),
  // The next two columns only determine whether a row's hits are a complete score, so their parsers never throw.
  defineUserColumn('shotCount', 'Shot count', { parse: text => /^\d+$/.test(text) ? Number(text) : undefined },
    'shots shotsfired totalshots'),
  defineUserColumn('hasPenalty', 'Penalties', { parse: text => !/^(?:0+(?:[.,]0+)?|no)$/i.test(text) },
    'penalty pen totalpenalty penaltypoints')
]

export const COLUMNS_BY_KEY = Object.fromEntries(COLUMNS.map(column => [column.key, column]))

/** The keys that a table with several runs per row has once for each run. */
export const RUN_TIME_KEYS = ['firstShotMs', 'totalMs']
export const TIME_COLUMN_KEYS = [...RUN_TIME_KEYS, 'shotTimesMs', 'splitsMs']

/** The keys that several columns may share. Their cells parse to arrays, which are concatenated. */
export const LIST_COLUMN_KEYS = ['shotTimesMs', 'splitsMs', 'runNumber']

/** The error code for a required column that `columnKeys` lacks, or null. */
export function getMissingColumnCode (columnKeys) {
  if (!columnKeys.includes('date')) return 'missingDateColumn'
  return TIME_COLUMN_KEYS.some(key => columnKeys.includes(key)) ? null : 'missingTimeColumn'
}
