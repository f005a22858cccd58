export * from './calibrationQueries.js'
export * from './learning.js'
export * from './runSounds.js'
