import { flushPromises } from '../../../test/fakes/index.js'
import {
  PULL_ROUTE,
  createMockServer,
  delayResponse,
  dropRequest,
  dropResponse,
  refuseRequest,
  respondWithHtml,
  runBeforeResponse
} from '../../../test/msw/index.js'
import { DEFAULT_EMAIL, createTestDevice, syncDevices } from '../../../test/sync/index.js'
import { getSessionPhotos } from '../photos/index.js'
import { downloadPhoto } from '../sync/index.js'
import { deleteAccount, requestSignInCode, restoreAccount, signIn, signOut } from './index.js'

const REFRESH = 'POST /auth/refresh'
const NO_STORED_DATA = { databaseCount: 0, fileCount: 0, hasCredentials: false }
const ALL_STORED_DATA = { databaseCount: 1, fileCount: 1, hasCredentials: true }

let server, device, session

beforeEach(async () => {
  server = createMockServer()
  device = await createTestDevice(server, { hasTriggers: true })
  session = (await device.addSession()).session
  await device.addPhoto(session.id)
})

const getAccountState = () => device.store.getState().account

async function requestCode (email) {
  await device.dispatch(requestSignInCode(email))
  return server.readSignInCode(email)
}

const signInWithCode = async email => device.dispatch(signIn(await requestCode(email)))

async function describeStoredData ({ platform } = device) {
  return {
    databaseCount: platform.sqlite.databases.size,
    fileCount: platform.files.contents.size,
    hasCredentials: await platform.secureTokenStore.load() !== null
  }
}

describe('launch', () => {
  it.each([
    ['secureTokenStore', 'load'],
    ['sqlite', 'open']
  ])('erases nothing when %s.%s fails, and opens on a retry', async (member, method) => {
    const log = await device.readLog()
    device.platform.connectivity.setOnline(false)
    jest.spyOn(device.platform[member], method).mockRejectedValueOnce(new Error('I/O error'))
    await expect(device.restartApp()).rejects.toThrow('I/O error')
    expect(getAccountState().status).toBe('loading')

    await device.dispatch(restoreAccount())
    expect(getAccountState().status).toBe('signedIn')
    expect(await device.readLog()).toEqual(log)
  })
})

describe('sign-in', () => {
  beforeEach(() => device.dispatch(signOut()))

  it('accepts the code after a restart, and then stores no pending sign-in', async () => {
    const code = await requestCode(DEFAULT_EMAIL)
    await device.restartApp()
    await device.dispatch(signIn(code))
    expect(getAccountState().user.email).toBe(DEFAULT_EMAIL)

    await device.dispatch(signOut())
    await device.restartApp()
    expect(getAccountState()).toMatchObject({ status: 'signedOut', pendingSignIn: null })
  })

  it('discards a pending sign-in at a launch after its code has expired', async () => {
    await requestCode(DEFAULT_EMAIL)
    await server.clock.advanceTime(10 * 60_000)
    await device.restartApp()
    expect(getAccountState()).toMatchObject({ status: 'signedOut', pendingSignIn: null })
    expect(await device.platform.settingsStorage.getItem('pendingSignIn')).toBeNull()
  })

  it.each([0, 1, 2])('accepts the code at index %d of three requested for one address', async index => {
    const codes = [await requestCode(DEFAULT_EMAIL), await requestCode(DEFAULT_EMAIL), await requestCode(DEFAULT_EMAIL)]
    await device.dispatch(signIn(codes[index]))
    expect(getAccountState().status).toBe('signedIn')
  })

  it('refuses the code of a previously entered address', async () => {
    const code = await requestCode('other@example.com')
    await requestCode(DEFAULT_EMAIL)
    await expect(device.dispatch(signIn(code))).rejects.toMatchObject({ code: 'code_incorrect' })
  })

  it('reports code_expired at the fifth incorrect code, and the newest challenge\'s error after a resend', async () => {
    const submitIncorrectCode = () => device.dispatch(signIn('incorrect')).catch(error => error.code)
    await requestCode(DEFAULT_EMAIL)
    for (let attempt = 1; attempt <= 4; attempt++) expect(await submitIncorrectCode()).toBe('code_incorrect')
    expect(await submitIncorrectCode()).toBe('code_expired')
    await requestCode(DEFAULT_EMAIL)
    expect(await submitIncorrectCode()).toBe('code_incorrect')
  })
})

describe('token refresh', () => {
  it('shares one refresh among concurrent 401s', async () => {
    const photos = [await device.addPhoto(session.id), await device.addPhoto(session.id)]
    const viewer = await createTestDevice(server)
    await syncDevices(device, viewer)
    server.expireAccessTokens()
    const [, ...uris] = await Promise.all([
      viewer.syncNow(),
      ...photos.map(photo => viewer.dispatch(downloadPhoto(photo.id)))
    ])
    expect(uris).toEqual([expect.any(String), expect.any(String)])
    expect(server.getRequests(REFRESH)).toHaveLength(1)
  })

  it.each([
    ['gets no response', dropResponse],
    ['is throttled', refuseRequest('too_many_requests')],
    ['gets a proxy\'s 401', respondWithHtml(401)]
  ])('counts a refresh that %s as a failed attempt, and stays signed in', async (title, fault) => {
    server.expireAccessTokens()
    server.addFault(REFRESH, fault, 1)
    await device.syncNow()
    expect((await device.readTable('outbox'))[0]).toMatchObject({ state: 'pending', attempts: 1 })
    await device.syncNow()
    expect(await device.readTable('outbox')).toEqual([])
  })

  it('never uses a refresh token that the keystore failed to save, which would invalidate the stored one', async () => {
    const saveSpy = jest.spyOn(device.platform.secureTokenStore, 'save').mockRejectedValue(new Error('I/O error'))
    for (let index = 0; index < 2; index++) {
      server.expireAccessTokens()
      await device.syncNow()
    }
    saveSpy.mockRestore()
    await device.restartApp()
    await device.syncNow()
    expect(getAccountState().status).toBe('signedIn')
    expect(await device.readTable('outbox')).toEqual([])
  })

  it('keeps unsynced data for the same user when the sign-in expires, and shows none of it to another', async () => {
    server.expireAccessTokens()
    server.expireRefreshTokens()
    await device.syncNow()
    expect(getAccountState()).toMatchObject({ status: 'signedOut', signOutReason: 'sign_in_expired' })
    expect(server.getRequests(REFRESH)).toHaveLength(1)

    await signInWithCode('other@example.com')
    await device.syncNow()
    expect((await device.readLog()).session).toEqual([])
    await device.dispatch(signOut())

    await signInWithCode(DEFAULT_EMAIL)
    await server.clock.advanceTime(0)
    expect(server.getAccount(DEFAULT_EMAIL).getRecord(session.id)).toMatchObject(session)
    expect(server.photoBytesById.size).toBe(1)
  })
})

describe('sign-out', () => {
  it('erases the device and revokes its tokens, even if the access token has expired', async () => {
    const credentials = await device.platform.secureTokenStore.load()
    await device.platform.files.writeTemporaryFile('export.csv', 'Date')
    server.expireAccessTokens()
    await device.dispatch(signOut())
    expect(await describeStoredData()).toEqual(NO_STORED_DATA)

    const response = await server.fetch(`${server.url}/auth/refresh`, {
      method: 'POST',
      body: JSON.stringify(credentials)
    })
    expect(response.status).toBe(401)
  })

  it('leaves no placeholder, on any device, for a photo whose upload had not finished', async () => {
    server.addFault('PUT /uploads', dropRequest)
    await device.syncNow()
    await device.dispatch(signOut())
    await signInWithCode(DEFAULT_EMAIL)

    for (const viewer of [device, await createTestDevice(server)]) {
      await viewer.syncNow()
      expect(await viewer.getRecord('session', session.id)).not.toBeNull()
      expect(await getSessionPhotos(viewer.getDatabase(), session.id)).toEqual([])
    }
  })

  it('works when the server is unreachable', async () => {
    server.addFault('DELETE /auth/session', dropRequest)
    await device.dispatch(signOut())
    expect(getAccountState()).toMatchObject({ status: 'signedOut', signOutReason: null })
    expect(await describeStoredData()).toEqual(NO_STORED_DATA)
  })

  it('discards a pull response that arrives after another user has signed in', async () => {
    await device.syncNow()
    server.addFault(PULL_ROUTE, delayResponse(5000), 1)
    device.syncNow()
    await server.clock.advanceTime(1000)
    await device.dispatch(signOut())
    await signInWithCode('other@example.com')
    await server.clock.advanceTime(10_000)
    expect((await device.readLog()).session).toEqual([])
    expect(device.getSyncState().failure).toBeNull()
  })

  it('stores no tokens from a refresh that was in flight', async () => {
    server.expireAccessTokens()
    server.addFault(REFRESH, runBeforeResponse(() => device.dispatch(signOut())), 1)
    await server.clock.advanceTime(10_000)
    expect(await describeStoredData()).toEqual(NO_STORED_DATA)
  })

  it.each([0, 1, 2, 3])(
    'is still signed in, and can sign out again, when the app is killed after %d steps',
    async stepCount => {
      device.appProcess.killAfterSteps(stepCount)
      device.dispatch(signOut())
      await flushPromises()
      await device.restartApp()
      expect(getAccountState().status).toBe('signedIn')
      await device.dispatch(signOut())
      expect(await describeStoredData()).toEqual(NO_STORED_DATA)
    }
  )

  it('stays signed in and keeps syncing when the database cannot be removed', async () => {
    jest.spyOn(device.platform.sqlite, 'remove').mockRejectedValueOnce(new Error('I/O error'))
    await expect(device.dispatch(signOut())).rejects.toThrow('I/O error')
    await server.clock.advanceTime(0)
    expect(await device.getSyncSummary()).toMatchObject({ pendingCount: 0 })
    expect(await describeStoredData()).toEqual(ALL_STORED_DATA)
  })
})

describe('account deletion', () => {
  it.each([false, true])(
    'erases this device, and another one at its next sync (access token expired: %s)',
    async isTokenExpired => {
      const otherDevice = await createTestDevice(server)
      await syncDevices(device, otherDevice)
      await otherDevice.dispatch(deleteAccount())
      expect(await describeStoredData(otherDevice)).toEqual(NO_STORED_DATA)

      if (isTokenExpired) server.expireAccessTokens()
      await device.syncNow()
      expect(getAccountState()).toMatchObject({ status: 'signedOut', signOutReason: 'account_deleted' })
      expect(await describeStoredData()).toEqual(NO_STORED_DATA)
    }
  )

  it.each([
    ['network_failure', dropRequest],
    ['unavailable', refuseRequest('unavailable')],
    ['invalid_response', respondWithHtml(200)]
  ])('erases nothing when the request fails with %s', async (code, fault) => {
    server.addFault('DELETE /account', fault)
    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ code })
    expect(await describeStoredData()).toEqual(ALL_STORED_DATA)
  })

  it('returns to Sign-in on a device that cannot erase its copy, and erases it at the next launch', async () => {
    await (await createTestDevice(server)).dispatch(deleteAccount())
    const removeDatabase = jest.spyOn(device.platform.sqlite, 'remove').mockRejectedValueOnce(new Error('I/O error'))
    await device.syncNow()
    await server.clock.advanceTime(10_000)
    expect(getAccountState()).toMatchObject({ status: 'signedOut', signOutReason: 'account_deleted' })
    expect(removeDatabase).toHaveBeenCalledTimes(1)

    await device.restartApp()
    await server.clock.advanceTime(0)
    expect(await describeStoredData()).toEqual(NO_STORED_DATA)
  })

  it('completes when the first response is lost', async () => {
    server.addFault('DELETE /account', dropResponse, 1)
    await device.dispatch(deleteAccount())
    expect(getAccountState().signOutReason).toBe('account_deleted')
    expect(await describeStoredData()).toEqual(NO_STORED_DATA)
  })

  it('completes at the next sync when every response is lost', async () => {
    server.addFault('DELETE /account', dropResponse)
    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network_failure' })
    expect(await describeStoredData()).toEqual(ALL_STORED_DATA)
    await device.syncNow()
    expect(await describeStoredData()).toEqual(NO_STORED_DATA)
  })
})
