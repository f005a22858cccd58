import { settingsSlice, updateSettings } from './index.js'

const applyChanges = changes => settingsSlice.reducer(undefined, updateSettings(changes))

it('starts dark, with a delay of 1.5 to 3 s and the highest sensitivity for dry fire', () => {
  expect(settingsSlice.getInitialState()).toMatchObject({
    theme: 'dark',
    delayMinMs: 1500,
    delayMaxMs: 3000,
    liveSensitivity: 5,
    drySensitivity: 10,
    guideSeen: false
  })
})

it.each([
  [{ delayMinMs: 4000 }, [4000, 4000]],
  [{ delayMaxMs: 500 }, [500, 500]],
  [{ delayMinMs: 0 }, [0, 3000]]
])('keeps the shortest delay at or below the longest after %j', (changes, [delayMinMs, delayMaxMs]) => {
  expect(applyChanges(changes)).toMatchObject({ delayMinMs, delayMaxMs })
})
