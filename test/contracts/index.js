import { filesCases } from './filesCases.js'
import { secureTokenStoreCases } from './secureTokenStoreCases.js'
import { settingsStorageCases } from './settingsStorageCases.js'
import { sqliteCases } from './sqliteCases.js'

/** What every implementation of the platform object must do. Each case is `{ title, async run(platform) }`. */
export const contractCases = [...filesCases, ...secureTokenStoreCases, ...settingsStorageCases, ...sqliteCases]
