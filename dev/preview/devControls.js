import { restoreAccount, selectAccountStatus } from '../../src/store/account/index.js'
import { TABLE_NAMES, runTransaction } from '../../src/store/db/index.js'
import { selectAreSettingsLoaded, selectSettings, updateSettings } from '../../src/store/settings/index.js'
import { loadDemoData } from '../demoData/index.js'
import { decodeWav } from './audio/format.js'
import { fetchSignInCode, requestTestLogin } from './devApi.js'
import { isKeepAwakeActive } from './platform/keepAwake.js'

async function decodeScript ({ wavBytes, wavStartMs, ...script }) {
  return {
    ...script,
    recording: wavBytes && (await decodeWav(wavBytes)).getChannelData(0),
    recordingStartMs: wavStartMs
  }
}

/** Builds `window.beepmarkDev`, through which the dev panel and the end-to-end tests control the preview. */
export function createDevControls ({ store, platform, simulation, audioScene, simulatedMicrophone }) {
  const getDatabase = () => store.dispatch((dispatch, getState, { databaseManager }) => databaseManager.getDatabase())

  return {
    store,
    platform,
    ...simulation,

    setScript: async script => audioScene.setScript(await decodeScript(script)),
    queueScripts: async scripts => audioScene.queueScripts(await Promise.all(scripts.map(decodeScript))),
    playScript: async script => audioScene.playScript(await decodeScript(script)),
    isMicrophoneOpen: simulatedMicrophone.isOpen,
    isKeepAwakeActive,

    dispatch: store.dispatch,
    getState: store.getState,
    isAppReady: () => selectAreSettingsLoaded(store.getState()) && selectAccountStatus(store.getState()) !== 'loading',
    getSettings: () => selectSettings(store.getState()),
    updateSettings: changes => store.dispatch(updateSettings(changes)),

    /**
     * Inserts `{ firearms, sessions, runs, ... }` in one transaction and returns the stored records under the same
     * keys.
     */
    insertRecords: fieldSetsByTable => store.dispatch(runTransaction(transaction => Object.fromEntries(
      Object.entries(fieldSetsByTable).map(([tableName, fieldSets]) => {
        const entity = Object.keys(TABLE_NAMES).find(name => TABLE_NAMES[name] === tableName)
        if (!entity) {
          throw new Error(`Unknown table "${tableName}"; expected one of ${Object.values(TABLE_NAMES).join(', ')}`)
        }
        return [tableName, transaction.insertRecords(entity, fieldSets)]
      })
    ))),
    loadDemoData: () => store.dispatch(loadDemoData()),
    findRecords: (entity, clause, parameters) => getDatabase().findRecords(entity, clause, parameters),
    queryDatabase: (sql, parameters) => getDatabase().query(sql, parameters),

    fetchSignInCode: email => fetchSignInCode(platform.apiUrl, email),
    async signInTestUser (email) {
      await platform.secureTokenStore.save(await requestTestLogin(platform.apiUrl, email))
      await store.dispatch(restoreAccount())
    }
  }
}
