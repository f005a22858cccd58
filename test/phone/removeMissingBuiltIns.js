// Jest set-up: deletes the built-ins and host globals that are undefined on a phone.
import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from './hermesMissingBuiltIns.js'

const PROTOTYPES = { Array: Array.prototype, TypedArray: Object.getPrototypeOf(Uint8Array.prototype) }

// Node's host globals that neither React Native nor Expo defines. Only Expo's own Metro configuration adds the streams.
const MISSING_HOST_GLOBALS = [
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'ReadableStream',
  'TransformStream',
  'WritableStream',
  'crypto'
]

function removeProperties (object, propertyNames) {
  for (const propertyName of propertyNames) delete object[propertyName]
}

// sql.js, which stands in for the native SQLite, needs WebAssembly.
removeProperties(globalThis, [...MISSING_GLOBALS.filter(name => name !== 'WebAssembly'), ...MISSING_HOST_GLOBALS])
for (const [objectName, memberNames] of Object.entries(MISSING_STATIC_MEMBERS)) {
  removeProperties(globalThis[objectName], memberNames)
}
for (const [className, methodNames] of Object.entries(MISSING_METHODS)) {
  removeProperties(PROTOTYPES[className], methodNames)
}
