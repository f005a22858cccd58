// These tests share one file because loading the app takes longer than all of them.
import { randomUUID } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { INITIAL_SINCE, LIMITS } from '@beepmark/protocol'
import { act, fireEvent, screen } from '@testing-library/react-native'
import ReactNative, { DeviceEventEmitter, NativeModules, Platform, ScrollView, TextInput } from 'react-native'

import { BUILT_IN_ROUTINES } from '../../src/domain/routines.js'
import { i18n } from '../../src/i18n/index.js'
import { SIGNED_IN_SCREENS } from '../../src/screens/routes.js'
import { runTransaction } from '../../src/store/db/index.js'
import { addPhotos } from '../../src/store/photos/index.js'
import { saveRun } from '../../src/store/runs/index.js'
import { buildFirearm, buildRun, buildSession } from '../fakes/recordBuilders.js'
import {
  REGISTERED_NAME,
  advanceTime,
  createCredentials,
  dispatchAction,
  findNativeViews,
  getText,
  launchApp,
  openScreen,
  pressButton,
  pressElement,
  selectRows,
  typeText,
  waitForScreen
} from './appDriver.jsx'
import { startAudioInput } from './audioDriver.js'
import { audioDevice, fileSystem, httpServer, keychainItems, setAppState } from './nativeModules/index.js'

const { ExpoKeepAwake } = globalThis.expo.modules
const { ImagePicker, ImageResizer, RNDocumentPicker, RNShare, RNViewShot } = NativeModules
const IS_IOS = Platform.OS === 'ios'

function writeExternalFile (fileName, content) {
  const path = join(fileSystem.externalDirectory, fileName)
  writeFileSync(path, content)
  return { path, uri: pathToFileURL(path).href }
}

function createEmptyPullResponse () {
  const page = {
    changes: [],
    nextSince: INITIAL_SINCE,
    hasMore: false,
    serverTime: new Date().toISOString(),
    syncEpoch: '1'
  }
  return { status: 200, body: JSON.stringify(page) }
}

function readSharedFile () {
  const [{ urls, url = urls[0] }] = RNShare.open.mock.lastCall
  return readFileSync(fileURLToPath(url), 'utf8')
}

/** Launches the app with two sessions, and returns the route parameters of the latest one, its run and its photo. */
async function launchAppWithLog () {
  await launchApp()
  const saveRecord = (entity, fields) =>
    dispatchAction(runTransaction(transaction => transaction.saveRecord(entity, fields)))
  const envelope = { binMs: 10, levels: new Uint8Array(200).fill(40), candidates: [{ timeMs: 900, peakDb: -30 }] }
  const firearm = await saveRecord('firearm', buildFirearm())
  let session, run
  for (const date of ['2027-01-05T10:00:00.000Z', '2027-01-06T10:00:00.000Z']) {
    session = await saveRecord('session', buildSession({ firearmId: firearm.id, date }))
    run = await dispatchAction(saveRun(buildRun({ sessionId: session.id }), { envelope }))
  }

  ImagePicker.launchCamera.mockImplementation((options, callback) =>
    callback({ assets: [{ uri: 'file:///original.jpg' }] })
  )
  ImageResizer.createResizedImage.mockResolvedValue({
    ...writeExternalFile('resized.jpg', 'JPEG'),
    width: 2048,
    height: 1536
  })
  await dispatchAction(addPhotos(session, 'camera'))
  return { sessionId: session.id, runId: run.id, photoId: selectRows('SELECT id FROM photos')[0].id }
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick'], now: new Date('2027-01-07T10:00:00.000Z') })
  jest.spyOn(console, 'error')
  RNShare.open.mockResolvedValue({ success: true, message: 'receiver' })
})

afterEach(() => {
  jest.clearAllTimers()
  expect(console.error).not.toHaveBeenCalled()
})

describe('launch', () => {
  it('registers the component that both native projects start', () => {
    expect(readFileSync('android/app/src/main/java/app/beepmark/MainActivity.kt', 'utf8')).toContain(
      `String = "${REGISTERED_NAME}"`
    )
    expect(readFileSync('ios/Beepmark/AppDelegate.swift', 'utf8')).toContain(`ModuleName = "${REGISTERED_NAME}"`)
  })

  it('signs in, pages through the Guide and asks for the microphone', async () => {
    audioDevice.permission = { status: 'undetermined', canAskAgain: true }
    await launchApp({ isFirstLaunch: true })
    expect(httpServer.handleRequest).not.toHaveBeenCalled()
    for (const body of [{ challengeId: randomUUID() }, createCredentials()]) {
      httpServer.handleRequest.mockResolvedValueOnce({ status: 200, body: JSON.stringify(body) })
    }

    await pressButton('account.welcome.continue')
    typeText('account.email.label', 'shooter@example.com')
    await pressButton('account.email.submit')
    typeText('account.code.label', '1'.repeat(LIMITS.signInCodeLength))
    for (const translationKey of ['account.code.submit', 'guide.next', 'guide.next', 'guide.allowMicrophone']) {
      await pressButton(translationKey)
    }

    expect(getText('home.quickStart')).toBeOnTheScreen()
    expect([keychainItems.size, audioDevice.permission.status]).toEqual([1, 'granted'])
  })
})

describe('the Timer', () => {
  async function startRun (shotTimesMs) {
    await launchApp()
    const audioInput = startAudioInput()
    await pressButton('home.quickStart')
    await pressButton('timer.start')
    await audioInput.playRun(shotTimesMs)
  }

  it('times a run from the audio stream, saves it, pushes it, and releases the devices on leaving', async () => {
    httpServer.handleRequest.mockImplementation(({ url }) =>
      url.includes('/sync/pull') ? createEmptyPullResponse() : { status: 503, body: '' }
    )
    await startRun([1200, 1450])
    await pressButton('timer.stop')
    await waitForScreen()

    const [run, ...otherRuns] = selectRows('SELECT id, status, isStartEstimated, firstShotMs, totalMs FROM runs')
    expect([run.status, run.isStartEstimated, otherRuns]).toEqual(['complete', 0, []])
    expect(Math.abs(run.firstShotMs - 1200)).toBeLessThanOrEqual(10)
    expect(Math.abs(run.totalMs - 1450)).toBeLessThanOrEqual(10)
    expect(screen.getByText('0.25')).toBeOnTheScreen()

    await pressButton('timer.endSession')
    await advanceTime(61_000)

    expect(audioDevice.isCapturing()).toBe(false)
    expect(audioDevice.players.every(player => player.isReleased)).toBe(true)
    expect(ExpoKeepAwake.deactivate).toHaveBeenCalledTimes(ExpoKeepAwake.activate.mock.calls.length)
    const [push] = httpServer.handleRequest.mock.calls.findLast(
      ([{ url }]) => url === 'https://api.beepmark.test/sync/push'
    )
    expect(push.headers.get('Authorization')).toBe('Bearer access-token')
    expect(new TextDecoder().decode(push.body)).toContain(run.id)
  })

  it('saves a run as aborted when the app moves to the background', async () => {
    await startRun([900])

    act(() => setAppState('background'))
    await waitForScreen()

    expect(selectRows('SELECT status FROM runs')).toEqual([{ status: 'aborted' }])
    expect(audioDevice.isCapturing()).toBe(false)
  })
})

describe('screens', () => {
  it('loads and renders each one with native components', async () => {
    const parameters = await launchAppWithLog()
    const [{ mode, steps: [step] }] = BUILT_IN_ROUTINES
    const extraParameters = {
      RoutineForm: { routineId: 'shortDry' },
      RoutineStep: { mode, step },
      DrillProgress: { drillType: 'Bill Drill' }
    }

    for (const [routeName, ScreenComponent] of Object.entries(SIGNED_IN_SCREENS)) {
      await openScreen(routeName, { ...parameters, ...extraParameters[routeName] })

      expect({
        routeName,
        isMounted: screen.UNSAFE_queryByType(ScreenComponent) !== null,
        isLoading: screen.queryByLabelText(i18n.t('common.loading')) !== null,
        errorKeys: ['common.retry', 'session.missing.title'].filter(translationKey =>
          screen.queryByText(i18n.t(translationKey))
        )
      }).toEqual({ routeName, isMounted: true, isLoading: false, errorKeys: [] })
    }
  })

  it('draws the charts and the rows of a virtualized list', async () => {
    const parameters = await launchAppWithLog()

    await openScreen('Stats')
    expect(screen.getAllByTestId('chart-point')).toHaveLength(2)
    await openScreen('RunDetail', parameters)
    expect(screen.UNSAFE_getAllByType('RNSVGText')).toHaveLength(3)
    await openScreen('History')
    expect(screen.getAllByText('1.70')).toHaveLength(2)
  })
})

describe('forms', () => {
  it('validates and saves a firearm, and pluralizes without Intl.PluralRules', async () => {
    await launchApp()
    await pressButton('home.firearms')
    await pressButton('firearms.add')
    await pressButton('common.save')
    expect(screen.getAllByText(i18n.t('common.validation.required'))).toHaveLength(3)

    const fields = { name: 'Test Pistol', caliber: '9mm', division: 'Production' }
    for (const [name, text] of Object.entries(fields)) typeText(`firearms.${name}`, text)
    await pressButton('common.save')

    expect(screen.getByText(/0 sessions/)).toBeOnTheScreen()
    expect([Intl.PluralRules, i18n.t('common.sessionCount', { count: 1 })]).toEqual([undefined, '1 session'])
    expect(selectRows('SELECT name, caliber, division FROM firearms')).toEqual([fields])
  })

  it('saves the selections of the native firearm and date pickers, and closes a dialog on Back', async () => {
    const date = '2026-12-24T09:30:00.000Z'
    await openScreen('SessionDetail', await launchAppWithLog())
    await pressButton('session.editTitle')
    const openPickerDialog = labelKey => pressElement(screen.getByLabelText(new RegExp(`^${i18n.t(labelKey)}: `)))

    if (IS_IOS) {
      await openPickerDialog('session.firearm')
      fireEvent(screen.UNSAFE_getByType('RNCPicker'), 'change', { nativeEvent: { newIndex: 0, newValue: '0' } })
      await pressButton('common.done')
    } else {
      fireEvent(screen.UNSAFE_getByType('RNCAndroidDialogPicker'), 'select', { nativeEvent: { position: 0 } })
    }

    await openPickerDialog('session.date')
    const datePicker = screen.UNSAFE_getByType('RNDatePicker')
    if (IS_IOS) fireEvent(datePicker, 'change', { nativeEvent: { timestamp: Date.parse(date) } })
    else act(() => DeviceEventEmitter.emit('dateChange', { id: datePicker.props.id, date }))
    fireEvent(screen.UNSAFE_getByType('Modal'), 'requestClose')
    expect(screen.UNSAFE_queryByType('Modal')).toBeNull()
    await pressButton('common.save')

    expect(selectRows('SELECT firearmId, date FROM sessions')).toContainEqual({ firearmId: null, date })
  })

  it.each(['FirearmForm', 'SessionDetail'])(
    'scrolls a focused field of %s above the keyboard',
    async routeName => {
      await openScreen(routeName, await launchAppWithLog())
      const scrollView = Object.assign(screen.UNSAFE_getAllByType(ScrollView)[0].instance, {
        scrollTop: 40,
        contains: () => true,
        getBoundingClientRect: () => ({ bottom: 400 }),
        getNativeScrollRef: () => scrollView,
        scrollTo: jest.fn()
      })
      jest
        .spyOn(TextInput.State, 'currentlyFocusedInput')
        .mockReturnValueOnce({ getBoundingClientRect: () => ({ bottom: 650 }) })

      await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }))
      await act(async () => DeviceEventEmitter.emit('keyboardDidHide'))

      expect(scrollView.scrollTo.mock.calls).toEqual([[{ y: 298 }]])
    }
  )
})

describe('files', () => {
  it('shows a photo from the document directory', async () => {
    await openScreen('PhotoViewer', await launchAppWithLog())

    const [image] = findNativeViews(view => view.type === 'Image')
    expect(fileURLToPath(image.props.source.uri)).toContain(fileSystem.documentDirectory)
    expect(readFileSync(fileURLToPath(image.props.source.uri), 'utf8')).toBe('JPEG')
  })

  it('passes the captured card to the share sheet', async () => {
    await openScreen('ShareCard', await launchAppWithLog())
    // The test renderer gives views no native tag.
    const findNodeHandle = jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1)
    RNViewShot.captureRef.mockResolvedValue(writeExternalFile('capture.png', 'PNG')[IS_IOS ? 'path' : 'uri'])

    await pressButton('shareCard.share')
    findNodeHandle.mockRestore()

    expect(readSharedFile()).toBe('PNG')
  })

  it("imports and exports UTF-8 text with Expo's TextDecoder", async () => {
    const csvText = '\uFEFFDate,Drill,First shot,Total time\r\n2026-11-03,Übung 🎯,1.21,2.43\r\n'
    httpServer.handleRequest.mockImplementation(createEmptyPullResponse)
    await launchApp()
    RNDocumentPicker.pick.mockResolvedValue([
      { ...writeExternalFile('log.csv', csvText), name: 'log.csv', size: csvText.length }
    ])

    await openScreen('Import')
    await pressButton('transfer.import.choose')
    await pressButton('transfer.preview.importRuns', { count: 1 })
    await openScreen('Export')
    await pressButton('transfer.export.share')

    expect(selectRows('SELECT firstShotMs, totalMs FROM runs')).toEqual([{ firstShotMs: 1210, totalMs: 2430 }])
    expect(readSharedFile()).toContain('Übung 🎯')
    expect(() => new TextDecoder('utf-16')).toThrow('Unknown encoding')
  })
})
