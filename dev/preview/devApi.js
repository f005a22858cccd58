// Client of the routes that only the dev server has.

/** Returns `{ accessToken, refreshToken, user }` for `email`, or for the default test user. */
export async function requestTestLogin (apiUrl, email) {
  const response = await fetch(`${apiUrl}/dev/test-login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email })
  })
  return readJson(response)
}

/** Returns `{ email, code }` of the latest sign-in mail to `email`, or to anyone. */
export async function fetchSignInCode (apiUrl, email) {
  return readJson(await fetch(`${apiUrl}/dev/sign-in-code?${new URLSearchParams(email && { email })}`))
}

async function readJson (response) {
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}: ${await response.text()}`)
  return response.json()
}
