import { CheckboxField, ChoiceField, Section } from './fields.jsx'

export function DeviceSection ({ bindCondition }) {
  const permission = bindCondition('permission')

  return (
    <Section title="Device">
      <ChoiceField
        label="Phone call"
        options={{ none: 'None', ios: 'iOS', android: 'Android' }}
        {...bindCondition('call')}
      />
      <div className="checkboxes">
        <CheckboxField label="Airplane mode" {...bindCondition('isAirplaneMode')} />
        <CheckboxField
          label="Deny microphone"
          value={permission.value === 'denied'}
          onChange={isDenied => permission.onChange(isDenied ? 'denied' : 'granted')}
        />
        <CheckboxField label="Full disk" {...bindCondition('isDiskFull')} />
        <CheckboxField label="Deny photos" {...bindCondition('isPhotoAccessDenied')} />
        <CheckboxField label="In background" {...bindCondition('isInBackground')} />
      </div>
    </Section>
  )
}
