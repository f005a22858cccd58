import { useSyncExternalStore } from 'react'
import { AccountSection } from './AccountSection.jsx'
import { DeviceSection } from './DeviceSection.jsx'
import { MicrophoneSection } from './MicrophoneSection.jsx'
import './devPanel.css'

// The breakpoint at which preview.css frames the phone.
const wideWindowQuery = matchMedia('(min-width: 720px)')

function subscribeToWindowWidth (listener) {
  wideWindowQuery.addEventListener('change', listener)
  return () => wideWindowQuery.removeEventListener('change', listener)
}

export function DevPanel ({ controls }) {
  const isWindowWide = useSyncExternalStore(subscribeToWindowWidth, () => wideWindowQuery.matches)
  const conditions = useSyncExternalStore(controls.subscribe, controls.getConditions)
  if (!isWindowWide) return null

  /** Returns the props that bind a field to the condition `name`. */
  const bindCondition = name => ({ value: conditions[name], onChange: value => controls.configure({ [name]: value }) })

  return (
    <>
      <h1>Dev panel</h1>
      <AccountSection controls={controls} />
      <MicrophoneSection controls={controls} bindCondition={bindCondition} />
      <DeviceSection bindCondition={bindCondition} />
    </>
  )
}
