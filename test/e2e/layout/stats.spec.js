import { LIMITS } from '@beepmark/protocol'

import { buildFirearm, checkLayout, expect, getPicker, pressButton, test } from '../support/index.js'
import { insertSessions, openShareCard } from '../support/statsPage.js'

const createText = length => '🎯 <&> WIDE WORLD CHAMPIONSHIP WARM-UP WITH MOVEMENT'.slice(0, length - 1) + 'W'

function insertLongestSessions (device) {
  const firearm = buildFirearm({ name: createText(LIMITS.firearmNameLength) })
  const runFields = { parMs: 60_000, score: { powerFactor: 'major', alpha: 100 } }
  const sessions = Array.from({ length: 30 }, (_, index) => ({
    ageInDays: index * 40,
    mode: index % 2 === 0 ? 'live' : 'dry',
    firearmId: firearm.id,
    drillType: createText(LIMITS.drillNameLength),
    runs: [100_010, 119_000].map((firstShotMs, runIndex) =>
      ({ ...runFields, timesMs: [firstShotMs + 30 * index, 119_990], isStartEstimated: runIndex === 0 }))
  }))
  return insertSessions(device, sessions, [firearm])
}

test('Stats without data, then with the longest text, and its dialogs', async ({ page, device }) => {
  await pressButton(page, 'Stats')
  await expect(page.getByText('Not enough data yet')).toBeVisible()
  await checkLayout(page, 'stats-empty')

  await insertLongestSessions(device)
  await pressButton(page, /^Filters/)
  await getPicker(page, 'Firearm').selectOption({ label: createText(LIMITS.firearmNameLength) })
  await getPicker(page, 'Drill').selectOption({ label: createText(LIMITS.drillNameLength) })
  await pressButton(page, 'Done')
  await expect(page.getByTestId('trend-chart')).toBeVisible()
  await checkLayout(page, 'stats-long')

  await page.getByRole('button', { name: /^Trend of 30 sessions/ }).press('Enter')
  await expect(page.getByText('Which session?')).toBeVisible()
  await checkLayout(page, 'stats-session-choice')
  await pressButton(page, 'Cancel')

  await pressButton(page, /WIDE WORLD.*30 sessions/)
  await checkLayout(page, 'drill-progress-long')
  await pressButton(page, 'Back')

  await pressButton(page, /^Filters/)
  await getPicker(page, 'Date range').selectOption({ label: 'Custom dates' })
  await checkLayout(page, 'stats-filters')
})

test('the share card without times, then with the longest text', async ({ page, device }) => {
  await insertSessions(device, [{ ageInDays: 1, runs: [[]] }])
  await openShareCard(page)
  await expect(page.getByText('No times to share yet')).toBeVisible()
  await checkLayout(page, 'share-card-empty')

  await insertLongestSessions(device)
  await device.restartApp()
  await openShareCard(page)
  await expect(page.getByTestId('share-card')).toBeVisible()
  await checkLayout(page, 'share-card-long')

  await device.configure({ isPhotoAccessDenied: true })
  await pressButton(page, 'Save to photos')
  await expect(page.getByText('Allow access to photos')).toBeVisible()
  await checkLayout(page, 'share-card-denied')
})
