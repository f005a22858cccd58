export * from './actions/editPhotos.js'
export * from './photosSlice.js'
