/** An Error with a machine-readable `code`. */
export function createCodedError (code, message) {
  return Object.assign(new Error(message), { code })
}
