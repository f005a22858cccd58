import { NativeModules, Platform } from 'react-native'

import { createCodedError } from '../tools/errors.js'
import { cameraRoll } from './cameraRoll.js'

const { saveToCameraRoll } = NativeModules.RNCCameraRoll
const { requestPermission } = NativeModules.PermissionsAndroid
const IMAGE_URI = 'file:///tmp/card.png'

const setSystemVersion = version => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)

describe('cameraRoll', () => {
  beforeEach(() => {
    setSystemVersion(Platform.select({ ios: '18.0', android: 29 }))
  })

  it('saves without an album or a storage permission, so add-only access is enough', async () => {
    await cameraRoll.saveImage(IMAGE_URI)

    expect(saveToCameraRoll).toHaveBeenCalledWith(IMAGE_URI, { type: 'photo', album: '' })
    expect(requestPermission).not.toHaveBeenCalled()
  })

  it.each([
    ['E_PHOTO_LIBRARY_AUTH_DENIED', 'permission_denied'],
    ['E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'permission_denied'],
    ['E_UNABLE_TO_SAVE', 'E_UNABLE_TO_SAVE']
  ])('rejects the native error %s with code %s', async (nativeCode, expectedCode) => {
    saveToCameraRoll.mockRejectedValueOnce(createCodedError(nativeCode, 'Save failed'))

    await expect(cameraRoll.saveImage(IMAGE_URI)).rejects.toMatchObject({ code: expectedCode })
  })

  if (Platform.OS === 'android') {
    it('saves on Android 9 only after the storage permission is granted', async () => {
      setSystemVersion(28)
      requestPermission.mockResolvedValueOnce('never_ask_again').mockResolvedValueOnce('granted')

      await expect(cameraRoll.saveImage(IMAGE_URI)).rejects.toMatchObject({ code: 'permission_denied' })
      await cameraRoll.saveImage(IMAGE_URI)

      expect(requestPermission).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE')
      expect(saveToCameraRoll).toHaveBeenCalledTimes(1)
    })
  }
})
