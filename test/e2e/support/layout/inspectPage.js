import { APP_STRINGS } from './appStrings.js'
import { findContrastViolations } from './contrastRule.js'
import { findControlViolations } from './controlRules.js'
import { findOverflowViolations } from './overflowRules.js'
import { readScreen } from './readScreen.js'
import { scanScreen } from './scanScreen.js'
import { findTextSizeViolations } from './textSizeRules.js'

const RULES = [findControlViolations, findTextSizeViolations, findContrastViolations, findOverflowViolations]

// These functions are sent to the page as source text, so none may refer to anything outside its own body.
const SCAN_EXPRESSION = `(${scanScreen})(() => (${readScreen})(${JSON.stringify(APP_STRINGS)}), [${RULES.join(', ')}])`

/** Returns the violations of `page` as it is now, each as "rule: description". */
export function inspectPage (page) {
  return page.evaluate(SCAN_EXPRESSION)
}
