// Modules that show system UI or process images. Each spec sets the result that the native source would return.
export const mediaModules = {
  Appearance: { addListener () {}, removeListeners () {}, getColorScheme: () => 'light', setColorScheme: jest.fn() },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  ImageResizer: { createResizedImage: jest.fn() },
  RNCCameraRoll: { addListener () {}, removeListeners () {}, saveToCameraRoll: jest.fn() },
  RNCCameraRollPermission: { addListener () {}, removeListeners () {} },
  RNDatePicker: { addListener () {}, removeListeners () {} },
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
  RNViewShot: { captureRef: jest.fn() }
}
