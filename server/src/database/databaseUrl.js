import { userInfo } from 'node:os'

/** Defaults the role to the OS user, as psql does. pg reads $USER instead, which containers and services often lack. */
export function addDefaultRole (databaseUrl) {
  if (process.env.PGUSER || !URL.canParse(databaseUrl)) return databaseUrl
  const url = new URL(databaseUrl)
  if (url.username || url.searchParams.has('user')) return databaseUrl
  url.searchParams.set('user', userInfo().username)
  return url.href
}
