// The cell types of a sheet's status, power factor, guest and event columns.

import { booleanType, createKeywordType, flagType, powerFactorType } from './cellTypes.js'

const statusNameType = createKeywordType('invalidValue', {
  complete: /^(?:completed?|valid|ok)$/,
  noShots: /^noshots$/,
  aborted: /^(?:aborted|invalid|dnf|dq)$/
})

/** The header names under which Yes means an aborted run. Under any other, such as "Valid", No does. */
export const ABORTED_NAMES = ['dnf', 'dq', 'aborted', 'cancelled', 'canceled', 'incomplete', 'invalid', 'void']

export const statusType = {
  ...statusNameType,
  parse (text, { name }) {
    if (name.includes('status')) return statusNameType.parse(text)
    const isSet = text.toLowerCase() === name || booleanType.parse(text)
    return isSet === ABORTED_NAMES.includes(name) ? 'aborted' : 'complete'
  }
}

/** The power factor that Yes means under a header such as "Major?", or undefined. */
export const getHeaderPowerFactor = ({ name }) => /^(?:made)?(major|minor)(?:pf)?$/.exec(name)?.[1]

/** A power factor, or Yes or No under the header "Major" or "Minor". */
export const powerFactorOrFlagType = {
  ...powerFactorType,
  parse (text, column) {
    const headerValue = getHeaderPowerFactor(column)
    if (!headerValue || /^m/i.test(text)) return powerFactorType.parse(text)
    return booleanType.parse(text) === (headerValue === 'major') ? 'major' : 'minor'
  }
}

/** Yes, or the guest's name. */
export const guestType = { ...flagType, parse: text => !/^(?:n|no|false|0|nein|non|me)$/i.test(text) }

export const timerEventType = createKeywordType('invalidEvent', {
  start: /^(?:timer|run|string|session)?(?:start(?:ed|beep|signal)?|beep|buzzer)$/,
  stop: /^(?:timer|run|string|session)?(?:stop(?:ped)?|end(?:ed)?|finish(?:ed)?)$/,
  shot: /^(?:shot(?:detected|fired)?\d*|draw|reload|\d+)$/,
  other: /^(?:par(?:beep|time|signal)?\d?|standby|ready|delay)$/
})
