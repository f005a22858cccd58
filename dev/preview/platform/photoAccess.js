import { createPermissionError } from '../../../src/platform/permissionError.js'

export function assertPhotoAccess (simulation) {
  if (simulation.getConditions().isPhotoAccessDenied) throw createPermissionError('photo library')
}
