/** Resolves once the origin-wide lock `name` is granted, and holds it until this page or worker ends. */
export function acquireLifetimeLock (name) {
  return new Promise(resolve => {
    navigator.locks.request(name, () => {
      resolve()
      return new Promise(() => {})
    })
  })
}
