// Jest set-up. Browsers and Jest run worklets on the JavaScript thread, where they can use anything that they capture.
// On a phone a worklet cannot call a plain function, and a debug build freezes every object that it captures.

function mockAssertTransferable (worklet) {
  for (const [name, value] of Object.entries(worklet?.__closure ?? {})) {
    if (typeof value === 'function' && !value.__workletHash) {
      throw new Error(`A worklet captures ${name}, which is not a worklet`)
    }
    if (Object.hasOwn(value ?? {}, 'current')) throw new Error(`A worklet captures the ref ${name}`)
  }
}

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated')
  // Gesture Handler passes its callbacks to `useHandler` in an object.
  const hookNames = [
    'useAnimatedProps',
    'useAnimatedReaction',
    'useAnimatedStyle',
    'useDerivedValue',
    'useFrameCallback',
    'useHandler'
  ]
  const checkedHooks = hookNames.map(hookName => [hookName, (...hookArguments) => {
    const worklets = hookName === 'useHandler' ? Object.values(hookArguments[0]) : hookArguments
    worklets.forEach(mockAssertTransferable)
    return reanimated[hookName](...hookArguments)
  }])
  return { __esModule: true, ...reanimated, ...Object.fromEntries(checkedHooks) }
})
