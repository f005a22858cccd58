import { createCodedError } from '../tools/errors.js'

export const createPermissionError = resourceName =>
  createCodedError('permission_denied', `Access to the ${resourceName} is denied`)
