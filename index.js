// Installs TextDecoder, which Hermes lacks. Metro defers every other import of Expo until its first use.
import 'expo'

import { AppRegistry } from 'react-native'

import { App } from './src/App.jsx'
import { createNativePlatform } from './src/platform/index.js'

const platform = createNativePlatform()

function Root () {
  return <App platform={platform} />
}

AppRegistry.registerComponent('Beepmark', () => Root)
