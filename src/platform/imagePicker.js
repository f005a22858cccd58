import { launchCamera, launchImageLibrary } from 'react-native-image-picker'

import { createPermissionError } from './permissionError.js'

export const imagePicker = {
  async pickImages ({ source, limit }) {
    // The library reads a `selectionLimit` of 0 as unlimited.
    if (limit < 1) return []

    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary
    const { assets = [], errorCode, errorMessage } = await launchPicker({
      mediaType: 'photo',
      selectionLimit: limit,
      // The iOS default is a sheet, which a swipe dismisses while a selection is in progress.
      presentationStyle: 'fullScreen'
    })
    if (errorCode === 'permission') throw createPermissionError(source)
    if (errorCode) throw new Error(`Picking from the ${source} failed: ${errorMessage ?? errorCode}`)
    // Android ignores the limit on devices without the system photo picker.
    return assets.slice(0, limit).map(({ uri }) => ({ uri }))
  }
}
