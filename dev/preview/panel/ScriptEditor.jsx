import { useState } from 'react'
import { createAimedClicks, createDrawClicks } from '../../../test/fakes/dryFireScripts.js'
import { DEFAULT_SCRIPT } from '../audio/audioScene.js'
import { ActionButton, ChoiceField, RangeField } from './fields.jsx'

const INITIAL_FORM = {
  type: 'claps',
  clapTimesText: DEFAULT_SCRIPT.clapTimesMs.map(timeMs => timeMs / 1000).join(' '),
  peakDb: DEFAULT_SCRIPT.peakDb,
  wavFile: null,
  wavStartMs: 1000
}

async function createScript ({ type, clapTimesText, peakDb, wavFile, wavStartMs }) {
  if (type === 'silence') return {}
  if (type === 'click') return { clicks: createAimedClicks() }
  if (type === 'draw') return { clicks: createDrawClicks() }
  if (type === 'wav') return wavFile ? { wavBytes: await wavFile.arrayBuffer(), wavStartMs } : {}
  const clapTimesMs = clapTimesText.split(/[\s,]+/).filter(Boolean).map(text => Number(text) * 1000)
  if (!clapTimesMs.every(timeMs => timeMs >= 0)) throw new Error('Enter seconds after the beep, such as 1.2 1.5 1.8')
  return { clapTimesMs, peakDb }
}

/** Edits what the simulated microphone records after each start beep. */
export function ScriptEditor ({ controls }) {
  const [form, setForm] = useState(INITIAL_FORM)
  const [error, setError] = useState(null)

  function updateForm (changes) {
    const nextForm = { ...form, ...changes }
    setForm(nextForm)
    createScript(nextForm).then(controls.setScript).then(() => setError(null), setError)
  }

  return (
    <>
      <ChoiceField
        label="After beep"
        options={{ claps: 'Claps', click: 'Click', draw: 'Draw', wav: 'WAV', silence: 'Silence' }}
        value={form.type}
        onChange={type => updateForm({ type })}
      />
      <fieldset hidden={form.type !== 'claps'}>
        <label className="field">
          <span>Claps at (s)</span>
          <input
            type="text"
            value={form.clapTimesText}
            onChange={event => updateForm({ clapTimesText: event.target.value })}
          />
        </label>
        <RangeField
          label="Clap level"
          unit="dB"
          min={-50}
          max={0}
          value={form.peakDb}
          onChange={peakDb => updateForm({ peakDb })}
        />
      </fieldset>
      <fieldset hidden={form.type !== 'wav'}>
        <label className="field">
          <span>WAV file</span>
          <input type="file" accept=".wav" onChange={event => updateForm({ wavFile: event.target.files[0] })} />
        </label>
        <RangeField
          label="Offset"
          unit="ms"
          min={0}
          max={3000}
          step={100}
          value={form.wavStartMs}
          onChange={wavStartMs => updateForm({ wavStartMs })}
        />
      </fieldset>
      {error && <p role="alert">{error.message}</p>}
      <div className="actions">
        <ActionButton label="Clap now" onClick={() => controls.playScript({ clapTimesMs: [0], peakDb: form.peakDb })} />
        <ActionButton
          label="Play script now"
          disabled={form.type === 'silence' || Boolean(error)}
          onClick={() => createScript({ ...form, wavStartMs: 0 }).then(controls.playScript)}
        />
      </div>
    </>
  )
}
