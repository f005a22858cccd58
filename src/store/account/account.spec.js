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

async function signInWithCode (email) {
  const { challengeId } = await device.dispatch(requestSignInCode(email))
  await device.dispatch(signIn({ challengeId, code: server.readSignInCode(email) }))
}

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
    ['gets no answer', dropResponse],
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

  it('completes on a second try after the first response was lost', async () => {
    server.addFault('DELETE /account', dropResponse, 1)
    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network_failure' })
    await device.dispatch(deleteAccount())
    expect(await describeStoredData()).toEqual(NO_STORED_DATA)
  })
})
