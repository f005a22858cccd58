import { ERROR_STATUSES, ITEM_ERROR_STATUSES } from '@beepmark/protocol'

import { i18n } from '../../i18n/index.js'
import { describeSyncError } from './syncMessages.js'

// account_deleted ends the sign-in, and Sign-in explains it.
const SERVER_ERROR_CODES = Object.keys({ ...ERROR_STATUSES, ...ITEM_ERROR_STATUSES }).filter(
  code => code !== 'account_deleted'
)
const APP_ERROR_CODES = [
  'network_failure',
  'timeout',
  'invalid_response',
  'storage_failure',
  'photo_file_missing',
  'unreadable_record'
]

describe('describeSyncError', () => {
  it('uses the fallback message only for a code that this release does not know', () => {
    const usesFallback = code => describeSyncError(code, i18n.t) === i18n.t('sync.reasons.unknown')
    expect([...SERVER_ERROR_CODES, ...APP_ERROR_CODES, 'future_code'].filter(usesFallback)).toEqual(['future_code'])
  })
})
