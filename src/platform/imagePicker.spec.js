import { NativeModules } from 'react-native'

import { imagePicker } from './imagePicker.js'

const { launchCamera, launchImageLibrary } = NativeModules.ImagePicker
const setResponse = (launchPicker, response) =>
  launchPicker.mockImplementationOnce((options, callback) => callback(response))

describe('imagePicker', () => {
  it('passes the limit on and enforces it, because older Android pickers ignore it', async () => {
    setResponse(launchImageLibrary, {
      assets: ['a', 'b', 'c'].map(name => ({ uri: `file:///tmp/${name}.jpg`, width: 4032 }))
    })

    expect(await imagePicker.pickImages({ source: 'library', limit: 2 })).toEqual([
      { uri: 'file:///tmp/a.jpg' },
      { uri: 'file:///tmp/b.jpg' }
    ])
    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 2,
      includeExtra: false
    })
  })

  it('does not open for a limit of 0, which the library reads as unlimited', async () => {
    expect(await imagePicker.pickImages({ source: 'library', limit: 0 })).toEqual([])
    expect(launchImageLibrary).not.toHaveBeenCalled()
  })

  it.each([['camera', launchCamera], ['library', launchImageLibrary]])(
    'presents the %s full screen, where a swipe cannot dismiss it',
    async (source, launchPicker) => {
      setResponse(launchPicker, { assets: [] })

      await imagePicker.pickImages({ source, limit: 1 })

      expect(launchPicker.mock.lastCall[0].presentationStyle).toBe('fullScreen')
    }
  )

  it('returns no images when cancelled', async () => {
    setResponse(launchCamera, { didCancel: true })

    expect(await imagePicker.pickImages({ source: 'camera', limit: 1 })).toEqual([])
  })

  it('rejects on the error codes that the library resolves with', async () => {
    setResponse(launchCamera, { errorCode: 'permission' })
    await expect(imagePicker.pickImages({ source: 'camera', limit: 1 })).rejects.toMatchObject({
      code: 'permission_denied'
    })

    setResponse(launchCamera, { errorCode: 'camera_unavailable' })
    await expect(imagePicker.pickImages({ source: 'camera', limit: 1 })).rejects.toThrow('camera_unavailable')
  })
})
