import { assertPhotoAccess } from './photoAccess.js'

function chooseFiles (inputProperties) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...inputProperties })
    input.onchange = input.oncancel = () => {
      input.remove()
      resolve([...input.files])
    }
    document.body.append(input)
    input.click()
  })
}

export function createImagePicker ({ simulation }) {
  return {
    async pickImages ({ source, limit }) {
      assertPhotoAccess(simulation)
      const files = await chooseFiles({ accept: 'image/*', multiple: source === 'library' })
      return files.slice(0, limit).map(file => ({ uri: URL.createObjectURL(file) }))
    }
  }
}

export const documentPicker = {
  async pickDocument () {
    const [file] = await chooseFiles()
    if (!file) return null
    return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
  }
}
