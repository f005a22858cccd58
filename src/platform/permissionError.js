export const createPermissionError = resourceName =>
  Object.assign(new Error(`Access to the ${resourceName} is denied`), { code: 'permission_denied' })
