const createPendingPromise = () => new Promise(() => {})

/**
 * One app process on `devicePlatform`. Once it is killed, none of its storage or network calls starts or returns. A
 * step is a write or a request.
 */
export function createAppProcess (devicePlatform) {
  let isKilled = false
  let remainingStepCount = Infinity
  let reportKill = null

  function killProcess () {
    isKilled = true
    reportKill?.()
  }

  const guardCall = (method, isStep) => async (...parameters) => {
    if (isStep && remainingStepCount-- <= 0) killProcess()
    if (isKilled) return createPendingPromise()
    return method(...parameters).finally(() => isKilled && createPendingPromise())
  }

  function guardMethods (target, { reads, steps }) {
    // The method is looked up on each call, so that a test can replace it after the launch.
    const guardMethod = name => guardCall(async (...parameters) => target[name](...parameters), steps.includes(name))
    return Object.fromEntries([...reads, ...steps].map(name => [name, guardMethod(name)]))
  }

  const sqlite = guardMethods(devicePlatform.sqlite, { reads: ['open'], steps: ['remove'] })

  return {
    platform: {
      ...devicePlatform,
      ...guardMethods(devicePlatform, { reads: [], steps: ['fetch'] }),
      sqlite: {
        ...sqlite,
        open: async name =>
          guardMethods(await sqlite.open(name), { reads: ['query', 'close'], steps: ['executeBatch'] })
      },
      files: guardMethods(devicePlatform.files, {
        reads: ['getUri', 'readBytes', 'listFiles'],
        steps: ['writeBytes', 'importFile', 'remove', 'removeTemporaryFiles']
      }),
      secureTokenStore: guardMethods(devicePlatform.secureTokenStore, { reads: ['load'], steps: ['save', 'clear'] })
    },
    isKilled: () => isKilled,
    killProcess,
    /** Kills the app when it starts the step after the next `stepCount`, and resolves then. */
    killAfterSteps: stepCount => new Promise(resolve => {
      remainingStepCount = stepCount
      reportKill = resolve
    })
  }
}
