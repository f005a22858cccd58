import { LIMITS } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getStringCount } from '../../../../domain/runFields.js'
import { SectionTitle, SwitchRow } from '../../../../ui/index.js'
import {
  DistanceFields,
  OptionalCountField,
  ParFields,
  RepetitionCountFields,
  RestFields,
  ShotLimitFields,
  ShotModeField
} from '../../../components/SetupFields.jsx'
import { useSetupEditor } from '../useSetupEditor.js'
import { StartFields } from './StartFields.jsx'

/** The fields of `session.setup`, each saved as it changes. `children` continue the last list. */
export function SessionSetupFields ({ session, children }) {
  const { t } = useTranslation()
  const [setup, changeSetup] = useSetupEditor(session)
  const fieldProps = { setup, onChange: changeSetup }
  const hasStrings = getStringCount(session) > 1

  return (
    <>
      <ShotModeField isLabelHidden {...fieldProps} />
      <ParFields {...fieldProps} />

      <SectionTitle>{t('setup.handsFree')}</SectionTitle>
      <RepetitionCountFields {...fieldProps} />
      <RestFields {...fieldProps} />

      <SectionTitle>{t('settings.startSignal')}</SectionTitle>
      <StartFields hasLeadIn={setup.repetitionCount > 1} />

      <SectionTitle>{t('setup.more')}</SectionTitle>
      <DistanceFields {...fieldProps} />
      {!hasStrings && (
        <OptionalCountField
          label={t('setup.expectedShots')}
          nullText={t('setup.anyCount')}
          value={setup.expectedShotCount}
          max={LIMITS.shotsPerRun}
          onChange={expectedShotCount => changeSetup({ expectedShotCount })}
        />
      )}
      <View>
        <ShotLimitFields {...fieldProps} />
        <SwitchRow
          label={t('setup.flash')}
          description={t('setup.flashHint')}
          value={setup.isFlashEnabled}
          onChange={isFlashEnabled => changeSetup({ isFlashEnabled })}
        />
        {children}
      </View>
    </>
  )
}
