import { buildSession, createFakeFiles, createFakePlatform, createTestStore } from '../../../test/fakes/index.js'
import { getPhotoPath } from '../db/index.js'
import { addPhotos, getSessionPhotos } from './index.js'

const JPEG_BYTES = Uint8Array.of(0xFF, 0xD8, 0xFF)

async function createPhotoStore (pickedUris) {
  const files = createFakeFiles()
  const imagePicker = { pickImages: jest.fn(async () => pickedUris.map(uri => ({ uri }))) }
  const imageResizer = {
    resizeImage: jest.fn(async uri => {
      if (!uri.endsWith('.heic')) throw new Error(`Cannot decode ${uri}`)
      files.contents.set('file:///cache/resized.jpg', JPEG_BYTES)
      return { uri: 'file:///cache/resized.jpg', width: 1536, height: 2048 }
    })
  }
  const testStore = await createTestStore(createFakePlatform({ files, imagePicker, imageResizer }))
  return { ...testStore, session: await testStore.saveRecord('session', buildSession()) }
}

it('stores a picked photo at 2048 px and JPEG quality 0.8, outside the cache', async () => {
  const { database, dispatch, platform, session } = await createPhotoStore(['a.heic'])
  await dispatch(addPhotos(session, 'camera'))

  const [photo] = await getSessionPhotos(database, session.id)
  expect(photo).toMatchObject({ width: 1536, height: 2048, remoteKey: null })
  expect(platform.imageResizer.resizeImage).toHaveBeenCalledWith('a.heic', { maxEdgePx: 2048, quality: 0.8 })
  expect(await platform.files.readBytes(getPhotoPath(database.userId, photo.id))).toEqual(JPEG_BYTES)
})

it('stops at 20 photos when the picker ignores its limit, and then does not open the picker', async () => {
  const { database, dispatch, platform, session } = await createPhotoStore(Array(21).fill('a.heic'))
  await expect(dispatch(addPhotos(session, 'library'))).rejects.toMatchObject({ code: 'photo_limit' })
  await expect(dispatch(addPhotos(session, 'library'))).rejects.toMatchObject({ code: 'photo_limit' })

  expect(await getSessionPhotos(database, session.id)).toHaveLength(20)
  expect(platform.imagePicker.pickImages.mock.calls).toEqual([[{ source: 'library', limit: 20 }]])
})

it('adds the other photos when one cannot be decoded, and reports the failure', async () => {
  const { database, dispatch, session } = await createPhotoStore(['a.heic', 'b.pdf', 'c.heic'])
  await expect(dispatch(addPhotos(session, 'library'))).rejects.toThrow('Cannot decode b.pdf')
  expect(await getSessionPhotos(database, session.id)).toHaveLength(2)
})
