import { assertPhotoAccess } from './photoAccess.js'

/** Saves an image as a download; the browser adds the extension of its type. */
export function createCameraRoll ({ simulation }) {
  return {
    async saveImage (uri) {
      assertPhotoAccess(simulation)
      Object.assign(document.createElement('a'), { href: uri, download: 'beepmark' }).click()
    }
  }
}
