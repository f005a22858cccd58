import { useId, useState } from 'react'

export function Section ({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  )
}

export function CheckboxField ({ label, value, onChange }) {
  return (
    <label className="checkbox">
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
      {label}
    </label>
  )
}

/** `options` maps each value to its label. */
export function ChoiceField ({ label, options, value, onChange }) {
  const name = useId()
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div className="choices">
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <label key={optionValue}>
            <input type="radio" name={name} checked={optionValue === value} onChange={() => onChange(optionValue)} />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  )
}

export function RangeField ({ label, unit, value, onChange, ...limits }) {
  return (
    <div className="field">
      <span>{label}</span>
      <input
        type="range"
        aria-label={label}
        {...limits}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <span className="value">{value} {unit}</span>
    </div>
  )
}

/** A button that is disabled while `onClick` runs, and shows its failure. */
export function ActionButton ({ label, disabled, onClick }) {
  const [isRunning, setIsRunning] = useState(false)
  const [error, setError] = useState(null)

  async function runAction () {
    setIsRunning(true)
    setError(null)
    await onClick().catch(setError)
    setIsRunning(false)
  }

  return (
    <>
      <button type="button" disabled={disabled || isRunning} onClick={runAction}>{label}</button>
      {error && <p role="alert">{error.message}</p>}
    </>
  )
}
