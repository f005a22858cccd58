export * from './testDevice.js'
