import { SystemSheet } from './SystemSheet.jsx'

export function SystemSettingsSheet ({ simulation, onClose }) {
  function grantPermission (changes) {
    simulation.configure(changes)
    onClose()
  }

  const { microphoneSource, isPhotoAccessDenied } = simulation.getConditions()
  return (
    <SystemSheet title="System settings" onDismiss={onClose}>
      {microphoneSource === 'real' && (
        <>
          <p>The computer&apos;s microphone also needs permission in the browser&apos;s site settings.</p>
          <button
            type="button"
            onClick={() => grantPermission({ permission: 'granted', microphoneSource: 'simulated' })}
          >
            Use simulated microphone
          </button>
        </>
      )}
      <button type="button" onClick={() => grantPermission({ permission: 'granted' })}>
        Allow microphone
      </button>
      {isPhotoAccessDenied && (
        <button type="button" onClick={() => grantPermission({ isPhotoAccessDenied: false })}>
          Allow photos
        </button>
      )}
    </SystemSheet>
  )
}
