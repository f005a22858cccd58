// Jest set-up: makes the test environment lack what Hermes lacks.
import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from './hermesMissingBuiltIns.js'

const PROTOTYPES = { Array: Array.prototype, TypedArray: Object.getPrototypeOf(Uint8Array.prototype) }

function removeProperties (object, propertyNames) {
  for (const propertyName of propertyNames) delete object[propertyName]
}

removeProperties(globalThis, [...MISSING_GLOBALS, 'crypto'])
for (const [objectName, memberNames] of Object.entries(MISSING_STATIC_MEMBERS)) removeProperties(globalThis[objectName], memberNames)
for (const [className, methodNames] of Object.entries(MISSING_METHODS)) removeProperties(PROTOTYPES[className], methodNames)
