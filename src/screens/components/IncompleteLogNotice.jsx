import { useTranslation } from 'react-i18next'

import { useIsLogIncomplete } from '../../store/sync/index.js'
import { Notice } from '../../ui/index.js'

/** Says that the screen shows only part of the log. It renders nothing once a pull has reached its last page. */
export function IncompleteLogNotice () {
  const { t } = useTranslation()
  return useIsLogIncomplete() && <Notice message={t('sync.progress.incomplete')} />
}
