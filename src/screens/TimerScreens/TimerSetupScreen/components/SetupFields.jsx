import { LIMITS, SHOT_MODES } from '@beepmark/protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SectionTitle, SegmentedControl, Stepper, SwitchRow } from '../../../../ui/index.js'
import { ParField } from '../../../components/ParField.jsx'
import { SecondsRow } from '../../../components/SecondsRow.jsx'
import { useSetupEditor } from '../useSetupEditor.js'
import { RepetitionFields } from './RepetitionFields.jsx'

const DEFAULT_MIN_FIRST_SHOT_MS = 600

/** The fields of `session.setup`, each saved as it changes. `children` continue the last list. */
export function SetupFields ({ session, children }) {
  const { t } = useTranslation()
  const [setup, changeSetup] = useSetupEditor(session)
  const bindField = name => ({ value: setup[name], onChange: value => changeSetup({ [name]: value }) })

  return (
    <>
      <SegmentedControl
        isLabelHidden
        label={t('setup.shotMode')}
        options={SHOT_MODES.map(value => ({ value, label: t(`common.shotMode.${value}`) }))}
        {...bindField('shotMode')}
      />
      <View>
        <ParField
          value={setup.parMs}
          onChange={parMs => changeSetup({ parMs, isParOnly: setup.isParOnly && parMs !== null })}
        />
        {setup.parMs !== null && (
          <SwitchRow label={t('setup.parOnly')} description={t('setup.parOnlyHint')} {...bindField('isParOnly')} />
        )}
      </View>

      <RepetitionFields setup={setup} onChange={changeSetup} />

      <SectionTitle>{t('setup.more')}</SectionTitle>
      <Stepper
        label={t('setup.expectedShots')}
        value={setup.expectedShotCount ?? 0}
        min={0}
        max={LIMITS.shotsPerRun}
        formatValue={count => count === 0 ? t('setup.anyCount') : String(count)}
        onChange={count => changeSetup({ expectedShotCount: count === 0 ? null : count })}
      />
      <View>
        {setup.shotMode === 'multi' && setup.expectedShotCount !== null && (
          <SwitchRow label={t('setup.autoStop')} {...bindField('isAutoStopEnabled')} />
        )}
        <SecondsRow
          label={t('setup.minFirstShot')}
          hint={t('setup.minFirstShotHint')}
          valueMs={setup.minFirstShotMs}
          defaultMs={DEFAULT_MIN_FIRST_SHOT_MS}
          minMs={0}
          maxMs={LIMITS.maxMinFirstShotMs}
          onChange={minFirstShotMs => changeSetup({ minFirstShotMs })}
        />
        <SwitchRow label={t('setup.flash')} description={t('setup.flashHint')} {...bindField('isFlashEnabled')} />
        {children}
      </View>
    </>
  )
}
