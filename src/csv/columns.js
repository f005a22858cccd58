import { LIMITS } from '@beepmark/protocol'

import { formatHitFactor } from '../domain/scoring.js'
import {
  createDurationType, createIntegerType, createKeywordType, createTextType,
  dateType, flagType, idType, shotNumbersType, shotTimesType, timeOfDayType, timerSetupType, timestampType
} from './cells/cellTypes.js'

const runTimeType = createDurationType(0, LIMITS.maxRunMs)
const hitCountType = createIntegerType(0, LIMITS.shotsPerRun)
const modeType = createKeywordType('invalidMode', {
  live: /^(?:live(?:fire|firing)?|lf?|range)$/,
  dry: /^(?:dry(?:fire|firing|practice)?|df?)$/
})
const powerFactorType = createKeywordType('invalidPowerFactor', { minor: /^min(?:or)?$/, major: /^maj(?:or)?$/ })
const statusType = createKeywordType('invalidValue', {
  complete: /^completed?$/,
  noShots: /^noshots$/,
  aborted: /^aborted$/
})
const sourceType = createKeywordType('invalidValue', { timer: /^timer$/, manual: /^manual$/, import: /^import$/ })
const shotModeType = createKeywordType('invalidValue', { single: /^single(?:shot)?$/, multi: /^multi(?:shot)?$/ })
const hitFactorType = {
  format: (hitFactor, { decimalSeparator }) => formatHitFactor(hitFactor).replace('.', decimalSeparator)
}

/** A column that users can assign. `synonyms` lists normalized headers, most specific first. */
function defineUserColumn (key, header, type, synonyms) {
  return { key, header, type, synonyms: synonyms.split(' '), isAssignable: true }
}

/** A column that is recognized by its header only. One whose type has no `parse` is derived, and import ignores it. */
function defineExportColumn (key, header, type) {
  return { key, header, type, synonyms: [], isAssignable: false }
}

/** The columns of an exported file, in order. */
export const EXPORT_COLUMNS = [
  defineUserColumn('date', 'Date', dateType,
    'sessiondate trainingdate practicedate rangedate datetime dateandtime timestamp day when datum fecha data'),
  defineUserColumn(
    'mode',
    'Mode',
    modeType,
    'livedry drylive liveordry dryorlive firemode sessiontype trainingtype type fire modus'
  ),
  defineUserColumn('firearmName', 'Firearm', createTextType(LIMITS.firearmNameLength),
    'firearmname gun gunname gunused firearms guns pistol handgun weapon rifle waffe arma arme'),
  defineUserColumn('drillType', 'Drill', createTextType(LIMITS.drillNameLength),
    'drilltype drillname drills exercise stage stagename ubung'),
  defineUserColumn('firstShotMs', 'First shot', runTimeType,
    'firstshottime 1stshot 1stshottime timetofirstshot drawtofirstshot drawtime draw first 1st shot1'),
  defineUserColumn(
    'totalMs',
    'Total',
    runTimeType,
    'totaltime finaltime runtime stringtime stagetime rawtime overalltime elapsedtime time overall elapsed lastshot seconds zeit'
  ),
  defineUserColumn('shotTimesMs', 'Shot times', shotTimesType, 'shottime times'),
  defineUserColumn(
    'location',
    'Location',
    createTextType(LIMITS.locationLength),
    'venue place where rangename club range'
  ),
  defineUserColumn('notes', 'Notes', createTextType(LIMITS.notesLength, { isMultiline: true }),
    'note sessionnotes comments comment remarks'),
  defineUserColumn('caliber', 'Caliber', createTextType(LIMITS.caliberLength), 'calibre cal cartridge kaliber'),
  defineUserColumn('division', 'Division', createTextType(LIMITS.divisionLength), 'div'),
  defineUserColumn('parMs', 'Par', createDurationType(LIMITS.minParMs, LIMITS.maxParMs), 'partime'),
  defineUserColumn('powerFactor', 'Power factor', powerFactorType, 'pf majorminor minormajor'),
  defineUserColumn('alpha', 'A hits', hitCountType, 'alpha alphas a'),
  defineUserColumn('charlie', 'C hits', hitCountType, 'charlie charlies c'),
  defineUserColumn('delta', 'D hits', hitCountType, 'delta deltas d'),
  defineUserColumn('steel', 'Steel hits', hitCountType, 'steel'),
  defineUserColumn('miss', 'Misses', hitCountType, 'miss mikes mike m'),
  defineUserColumn('noShoot', 'No-shoots', hitCountType, 'noshoot ns'),
  defineUserColumn('procedural', 'Procedurals', hitCountType, 'procedural proc pe'),
  defineExportColumn('points', 'Points', { format: String }),
  defineExportColumn('hitFactor', 'Hit factor', hitFactorType),
  defineExportColumn('status', 'Run status', statusType),
  defineExportColumn('shotMode', 'Shot mode', shotModeType),
  defineExportColumn('expectedShotCount', 'Expected shots', createIntegerType(1, LIMITS.shotsPerRun)),
  defineExportColumn('reloadShots', 'Reload shots', shotNumbersType),
  defineExportColumn('transitionShots', 'Transition shots', shotNumbersType),
  defineExportColumn('removedShotTimesMs', 'Removed shot times', shotTimesType),
  defineExportColumn('source', 'Run source', sourceType),
  defineExportColumn(
    'sensitivity',
    'Timer sensitivity',
    createIntegerType(LIMITS.minSensitivity, LIMITS.maxSensitivity)
  ),
  defineExportColumn('startDelayMs', 'Timer start delay', createDurationType(0, LIMITS.maxStartDelayMs)),
  defineExportColumn('isStartEstimated', 'Start estimated', flagType),
  defineExportColumn('setup', 'Timer setup', timerSetupType),
  defineExportColumn('isFirearmArchived', 'Firearm archived', flagType),
  defineExportColumn('sessionTimestamp', 'Beepmark session time', timestampType),
  defineExportColumn('beepAt', 'Beepmark run time', timestampType),
  defineExportColumn('firearmId', 'Beepmark firearm ID', idType),
  defineExportColumn('sessionId', 'Beepmark session ID', idType),
  defineExportColumn('runId', 'Beepmark run ID', idType)
]

export const COLUMNS = [
  ...EXPORT_COLUMNS,
  defineUserColumn('timeOfDay', 'Time of day', timeOfDayType, 'starttime clock time uhrzeit')
]

export const COLUMNS_BY_KEY = Object.fromEntries(COLUMNS.map(column => [column.key, column]))

export const TIME_COLUMN_KEYS = ['firstShotMs', 'totalMs', 'shotTimesMs']
