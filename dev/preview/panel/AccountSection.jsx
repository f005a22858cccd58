import { useEffect, useState, useSyncExternalStore } from 'react'
import { selectAccountStatus, selectUser } from '../../../src/store/account/index.js'
import { ActionButton, Section } from './fields.jsx'

const isCodeRequest = entry => entry.name.endsWith('/auth/code') && entry.responseStatus === 200
const selectSignedInEmail = state => selectAccountStatus(state) === 'signedIn' ? selectUser(state).email : null

function SignInCode ({ controls }) {
  const [mail, setMail] = useState(null)

  useEffect(() => {
    const observer = new PerformanceObserver(entries => {
      if (entries.getEntries().some(isCodeRequest)) controls.fetchSignInCode().then(setMail)
    })
    observer.observe({ type: 'resource' })
    return () => observer.disconnect()
  }, [controls])

  if (!mail) return <p>The code of a sign-in mail appears here.</p>
  return <p>Latest code, for {mail.email}: <strong data-testid="sign-in-code">{mail.code}</strong></p>
}

export function AccountSection ({ controls }) {
  const email = useSyncExternalStore(controls.store.subscribe, () => selectSignedInEmail(controls.getState()))

  return (
    <Section title="Account and data">
      {email ? <p>Signed in as {email}</p> : <SignInCode controls={controls} />}
      <div className="actions">
        <ActionButton label="Test login" disabled={Boolean(email)} onClick={controls.signInTestUser} />
        <ActionButton label="Load demo data" disabled={!email} onClick={controls.loadDemoData} />
      </div>
    </Section>
  )
}
