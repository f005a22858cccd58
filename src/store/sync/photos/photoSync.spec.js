import { randomUUID } from 'node:crypto'

import {
  PUSH_ROUTE,
  createMockServer,
  delayResponse,
  dropRequest,
  respondWithHtml,
  runBeforeResponse
} from '../../../../test/msw/index.js'
import { buildJpegBytes } from '../../../../test/server/pushItems.js'
import { createTestDevice, syncDevices } from '../../../../test/sync/index.js'
import { signOut } from '../../account/index.js'
import { getSyncStatesBySessionId } from '../../db/index.js'
import { downloadPhoto } from '../actions/downloadPhoto.js'

const UPLOAD = 'PUT /uploads'
const BYTES = buildJpegBytes()

let server, owner, viewer, session, photo, downloadRoute

beforeEach(async () => {
  server = createMockServer()
  owner = await createTestDevice(server, { hasTriggers: true })
  viewer = await createTestDevice(server)
  session = (await owner.addSession()).session
  photo = await owner.addPhoto(session.id, BYTES)
  downloadRoute = `GET /photos/${photo.id}/content`
})

const getSessionStatus = async () => (await getSyncStatesBySessionId(owner.getDatabase(), [session.id]))[session.id]

describe('photo upload', () => {
  it('sends the bytes only after the records, and without the access token', async () => {
    server.addFault(PUSH_ROUTE, dropRequest, 1)
    await owner.syncNow()
    expect(server.getRequests(UPLOAD)).toEqual([])

    await owner.syncNow()
    expect(server.photoBytesById.get(photo.id)).toEqual(BYTES)
    expect(server.getRequests(UPLOAD).map(request => request.headers)).toEqual([{ 'Content-Type': 'image/jpeg' }])
    expect(await owner.getRecord('photo', photo.id)).toMatchObject({ remoteKey: expect.any(String) })
    expect(await getSessionStatus()).toMatchObject({ syncState: 'synced' })
  })

  it('times out after 120 s, keeps the session pending, and retries after the back-off', async () => {
    server.addFault(UPLOAD, delayResponse(200_000), 1)
    await server.clock.advanceTime(2000 + 119_999)
    expect(await owner.readTable('photoFiles')).toMatchObject([{ uploadState: 'uploading' }])
    await server.clock.advanceTime(1)
    expect(await owner.readTable('photoFiles')).toMatchObject([
      { uploadState: 'failed', attempts: 1, errorCode: 'timeout' }
    ])
    expect(await getSessionStatus()).toMatchObject({ syncState: 'pending' })
    await server.clock.advanceTime(5000)
    expect(await owner.readTable('photoFiles')).toMatchObject([{ uploadState: 'uploaded' }])
  })

  it('resets `uploading` at launch after the app was killed during the transfer', async () => {
    server.addFault(UPLOAD, () => new Promise(() => {}), 1)
    await server.clock.advanceTime(3000)
    owner.appProcess.killProcess()
    owner.platform.connectivity.setOnline(false)
    await owner.restartApp()
    expect(await owner.readTable('photoFiles')).toMatchObject([{ uploadState: 'local', attempts: 0 }])

    owner.platform.connectivity.setOnline(true)
    await server.clock.advanceTime(0)
    expect(server.photoBytesById.get(photo.id)).toEqual(BYTES)
  })

  it.each([
    ['photo_file_missing', path => owner.platform.files.remove(path)],
    ['invalid_photo', path => owner.platform.files.writeBytes(path, new Uint8Array(10))]
  ])(
    'reports %s, uploads the other photos, and clears the error when the photo is deleted',
    async (errorCode, corruptFile) => {
      await corruptFile(owner.getPhotoPath(photo.id))
      const otherPhoto = await owner.addPhoto(session.id)
      await owner.syncNow()
      expect(await getSessionStatus()).toMatchObject({ syncState: 'error', errorCode })
      expect([...server.photoBytesById.keys()]).toEqual([otherPhoto.id])

      await owner.deleteRecord('photo', photo)
      await owner.syncNow()
      expect(await owner.getSyncSummary()).toMatchObject({ pendingCount: 0, errorCount: 0 })
    }
  )
})

describe('photo download', () => {
  it('downloads a photo once, when it is first shown, and never uploads it back', async () => {
    await syncDevices(owner, viewer)
    expect(server.getRequests(downloadRoute)).toEqual([])

    const [uri] = await Promise.all([
      viewer.dispatch(downloadPhoto(photo.id)),
      viewer.dispatch(downloadPhoto(photo.id))
    ])
    await viewer.restartApp()
    await viewer.syncNow()
    expect(await viewer.dispatch(downloadPhoto(photo.id))).toBe(uri)
    expect(Buffer.from(viewer.platform.files.contents.get(uri))).toEqual(BYTES)
    expect([downloadRoute, UPLOAD].map(route => server.getRequests(route).length)).toEqual([1, 1])
  })

  it('returns null while the other device has not uploaded the file', async () => {
    server.addFault(UPLOAD, dropRequest)
    await syncDevices(owner, viewer)
    expect(await viewer.dispatch(downloadPhoto(photo.id))).toBeNull()
  })

  it('does not store a captive portal\'s page as the photo', async () => {
    await syncDevices(owner, viewer)
    server.addFault(downloadRoute, respondWithHtml(200))
    await expect(viewer.dispatch(downloadPhoto(photo.id))).rejects.toMatchObject({ code: 'invalid_response' })
    expect(viewer.platform.files.contents.size).toBe(0)
  })

  it('leaves no orphan file when the user signs out during the download', async () => {
    await syncDevices(owner, viewer)
    server.addFault(downloadRoute, runBeforeResponse(() => viewer.dispatch(signOut())))
    await expect(viewer.dispatch(downloadPhoto(photo.id))).rejects.toMatchObject({ code: 'cancelled' })
    await server.clock.advanceTime(0)
    expect(viewer.platform.files.contents.size).toBe(0)
  })
})

describe('photo file removal', () => {
  it('removes a deleted photo\'s file from every device', async () => {
    await syncDevices(owner, viewer)
    await viewer.dispatch(downloadPhoto(photo.id))
    await viewer.deleteRecord('photo', photo)
    await syncDevices(viewer, owner)
    for (const device of [owner, viewer]) {
      expect(device.platform.files.contents.size).toBe(0)
      expect(await device.readTable('photoFiles')).toEqual([])
    }
  })

  it('removes a file that has had no record since the launch, and keeps one that is being saved', async () => {
    const { files } = owner.platform
    const [orphanPath, newPath] = [randomUUID(), randomUUID()].map(owner.getPhotoPath)
    await files.writeBytes(orphanPath, BYTES)
    await owner.restartApp()
    await server.clock.advanceTime(59_000)
    await files.writeBytes(newPath, BYTES)
    await server.clock.advanceTime(2000)
    expect(await Promise.all([orphanPath, newPath, owner.getPhotoPath(photo.id)].map(files.getUri)))
      .toEqual([null, expect.any(String), expect.any(String)])
  })
})
