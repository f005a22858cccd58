import { ScriptEditor } from './ScriptEditor.jsx'
import { CheckboxField, ChoiceField, RangeField, Section } from './fields.jsx'

export function MicrophoneSection ({ controls, bindCondition }) {
  const source = bindCondition('microphoneSource')

  return (
    <Section title="Microphone">
      <ChoiceField label="Source" options={{ real: 'Real', simulated: 'Simulated' }} {...source} />
      <fieldset disabled={source.value === 'real'}>
        <ScriptEditor controls={controls} />
        <RangeField label="Latency" unit="ms" min={0} max={500} step={10} {...bindCondition('latencyMs')} />
        <RangeField label="Noise floor" unit="dB" min={-90} max={-20} {...bindCondition('noiseDb')} />
        <CheckboxField label="Microphone cannot hear the beep" {...bindCondition('isBeepMuted')} />
      </fieldset>
    </Section>
  )
}
