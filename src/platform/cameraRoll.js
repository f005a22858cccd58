import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import { PermissionsAndroid, Platform } from 'react-native'

import { createPermissionError } from './permissionError.js'

const SCOPED_STORAGE_API_LEVEL = 29
const IOS_PERMISSION_ERROR_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED']

export const cameraRoll = {
  async saveImage (uri) {
    if (Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL) {
      const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE)
      if (result !== PermissionsAndroid.RESULTS.GRANTED) throw createPermissionError('photo library')
    }

    try {
      await CameraRoll.saveAsset(uri, { type: 'photo' })
    } catch (error) {
      throw IOS_PERMISSION_ERROR_CODES.includes(error.code) ? createPermissionError('photo library') : error
    }
  }
}
