// The account data that is needed while nobody is signed in. Signing in removes it.

function createStorageItem ({ settingsStorage }, key) {
  return {
    load: async () => JSON.parse(await settingsStorage.getItem(key)),
    save: value => settingsStorage.setItem(key, JSON.stringify(value)),
    clear: () => settingsStorage.removeItem(key)
  }
}

/** Holds the account state's `pendingSignIn`, since the OS may end the app while the mail app is open. */
export const getPendingSignInItem = platform => createStorageItem(platform, 'pendingSignIn')

/** Holds the id of the log that an expired sign-in of `email` left on this device. */
export const getRetainedLogIdItem = (platform, email) => createStorageItem(platform, `retainedLogId:${email}`)

/** The id that names the database and the photo directory: the user id under which the log was created. */
export const getLogId = credentials => credentials.logId ?? credentials.user.id
