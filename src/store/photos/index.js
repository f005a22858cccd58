export * from './actions/editPhotos.js'
export * from './photoQueries.js'
