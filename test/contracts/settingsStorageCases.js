import { assertEqual } from './assertions.js'

export const settingsStorageCases = [
  {
    title: 'settingsStorage returns a stored string, and null after its removal',
    async run ({ settingsStorage }) {
      await settingsStorage.setItem('contract', '{"theme":"dark"}')
      assertEqual(await settingsStorage.getItem('contract'), '{"theme":"dark"}')
      await settingsStorage.removeItem('contract')
      assertEqual(await settingsStorage.getItem('contract'), null)
    }
  }
]
