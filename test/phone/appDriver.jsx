// Drives the app that index.js registers, on Jest's fake timers.
import './checkWorklets.js'
import '@shopify/flash-list/jestSetup'

import { randomUUID } from 'node:crypto'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'

import { i18n } from '../../src/i18n/index.js'
import { secureTokenStore } from '../../src/platform/secureTokenStore.js'
import { loadSqlJs, sqliteDatabases, storageItems, waitForSqliteIdle } from './nativeModules/index.js'

// Longer than the Timer's guard against a double tap.
const SCREEN_WAIT_MS = 600
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 340, height: 600 } }, persist () {} }

// `require` defers the entry point until the spy is in place.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
require('../../index.js')
const [registeredName, getRootComponent] = registerComponent.mock.lastCall

export const REGISTERED_NAME = registeredName

export const advanceTime = durationMs => act(async () => {
  await jest.advanceTimersByTimeAsync(durationMs)
  await waitForSqliteIdle()
})

export const findNativeViews = predicate =>
  screen.UNSAFE_root.findAll(node => typeof node.type === 'string' && predicate(node))

/** Lets queries finish and gives every view a size, without which the charts draw nothing. */
export async function waitForScreen () {
  await advanceTime(SCREEN_WAIT_MS / 3)
  await advanceTime(SCREEN_WAIT_MS / 3)
  await act(async () => findNativeViews(view => view.props.onLayout).forEach(view => view.props.onLayout(LAYOUT_EVENT)))
  await advanceTime(SCREEN_WAIT_MS / 3)

  // React Native rejects a string outside <Text>, which a browser displays.
  const viewChildren = findNativeViews(view => view.type !== 'Text').flatMap(view => view.children)
  expect(viewChildren.filter(child => typeof child === 'string')).toEqual([])
}

/** The SQLite library remembers open databases for the life of the process, so each launch has a user of its own. */
export const createCredentials = () => ({
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  user: {
    id: randomUUID(),
    email: 'shooter@example.com',
    displayName: 'shooter',
    createdAt: '2027-01-01T00:00:00.000Z'
  }
})

export async function launchApp ({ isFirstLaunch = false } = {}) {
  await loadSqlJs()
  if (!isFirstLaunch) {
    await secureTokenStore.save(createCredentials())
    storageItems.set('persist:settings', JSON.stringify({ guideSeen: 'true' }))
  }
  const Root = getRootComponent()
  render(<Root />)
  await waitForScreen()
}

const findProp = name => screen.UNSAFE_root.findAll(node => node.props[name], { deep: false })[0].props[name]

export const dispatchAction = action => act(() => findProp('store').dispatch(action))

/** Replaces the whole stack with one screen. */
export async function openScreen (routeName, parameters) {
  await act(async () => findProp('navigation').reset({ routes: [{ name: routeName, params: parameters }] }))
  await waitForScreen()
}

export const getText = (translationKey, values) => screen.getByText(i18n.t(translationKey, values))

export const typeText = (labelKey, text) => fireEvent.changeText(screen.getByLabelText(i18n.t(labelKey)), text)

export async function pressElement (element) {
  fireEvent.press(element)
  await waitForScreen()
}

export const pressButton = (translationKey, values) =>
  pressElement(screen.getByRole('button', { name: i18n.t(translationKey, values), disabled: false }))

/** Queries the user's database behind the native module. */
export function selectRows (sql) {
  const [database] = sqliteDatabases.values()
  const [{ columns, values } = { values: [] }] = database.exec(sql)
  return values.map(row => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
}
