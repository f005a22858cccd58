// Standard built-ins that Hermes 250829098.0.17 (React Native 0.86) does not define, read from its lib/VM/JSLib
// sources. ESLint rejects them in the app's code, and the phone tests delete them so that the libraries cannot use them
// either.

export const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'SuppressedError',
  'Temporal',
  'WebAssembly'
]

export const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Error: ['isError'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf'
  ],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex']
}

export const MISSING_METHODS = {
  Array: ['toSorted'],
  TypedArray: ['toBase64', 'toHex', 'toReversed', 'toSorted', 'with']
}
