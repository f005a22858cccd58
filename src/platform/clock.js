export const clock = { getTime: () => Date.now(), getMonotonicTime: () => performance.now() }
