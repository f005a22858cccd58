import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { MAX_LEAD_IN_MS, selectSettings, settingsSlice, updateSettings } from '../../../../store/settings/index.js'
import { SwitchRow } from '../../../../ui/index.js'
import { SecondsRow } from '../../../components/SecondsRow.jsx'
import { StartDelaySliders } from '../../../components/StartDelaySliders.jsx'

const NO_DELAY = { delayMinMs: 0, delayMaxMs: 0 }

/** The start delay and the lead-in, which are device settings. */
export function StartFields ({ hasLeadIn }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const settings = useSelector(selectSettings)
  const isInstant = settings.delayMaxMs === 0
  // The range that turning Instant start off restores.
  const [{ delayMinMs, delayMaxMs }] = useState(isInstant ? settingsSlice.getInitialState() : settings)

  return (
    <>
      <SwitchRow
        label={t('setup.instantStart')}
        description={t('setup.instantStartHint')}
        value={isInstant}
        onChange={isEnabled => dispatch(updateSettings(isEnabled ? NO_DELAY : { delayMinMs, delayMaxMs }))}
      />
      <StartDelaySliders />
      {hasLeadIn && (
        <SecondsRow
          label={t('setup.leadIn')}
          hint={t('setup.leadInHint')}
          valueMs={settings.leadInMs}
          minMs={0}
          maxMs={MAX_LEAD_IN_MS}
          onChange={leadInMs => dispatch(updateSettings({ leadInMs }))}
        />
      )}
    </>
  )
}
