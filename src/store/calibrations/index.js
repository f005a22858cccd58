export * from './calibrationQueries.js'
