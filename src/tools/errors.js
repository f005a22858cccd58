/** An Error whose `code` lets a caller tell it from other failures. */
export function createCodedError (code, message) {
  return Object.assign(new Error(message), { code })
}
