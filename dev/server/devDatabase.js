import pg from 'pg'

import { addDefaultRole } from '../../server/src/index.js'

const UNKNOWN_DATABASE = '3D000'
// Of two concurrent CREATE DATABASE statements, the second fails with either code.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505']

export function getDevDatabaseUrl () {
  return process.env.DATABASE_URL || 'postgres://localhost:5432/beepmark_dev'
}

/** The URL of the database `name` on the PostgreSQL server of `databaseUrl`. */
export function replaceDatabaseName (databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href
}

/** Creates the database unless it exists. The error says which address failed and what to do. */
export async function ensureDatabase (databaseUrl) {
  try {
    await executeStatement(databaseUrl, 'SELECT 1').catch(error => {
      if (error.code !== UNKNOWN_DATABASE) throw error
      return executeAdminStatement(databaseUrl, name => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`)
    })
  } catch (cause) {
    if (!DUPLICATE_DATABASE_CODES.includes(cause.code)) throw new Error(describeFailure(databaseUrl, cause), { cause })
  }
}

export function dropDatabase (databaseUrl) {
  return executeAdminStatement(databaseUrl, name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)
}

function executeAdminStatement (databaseUrl, buildStatement) {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), buildStatement(name))
}

async function executeStatement (databaseUrl, statement) {
  const client = new pg.Client({ connectionString: addDefaultRole(databaseUrl), connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    await client.query(statement)
  } finally {
    await client.end()
  }
}

function describeFailure (databaseUrl, error) {
  const redactedUrl = databaseUrl.replace(/(:\/\/[^:/]*:).*@/, '$1***@').replace(/(password=)[^&]*/, '$1***')
  const isRoleRefused = error instanceof pg.DatabaseError || /password/i.test(error.message)
  const hintLines = isRoleRefused
    ? [
        'Create a role that may create databases, and put it in DATABASE_URL:',
        '  sudo -u postgres createuser --createdb --pwprompt beepmark',
        '  export DATABASE_URL=postgres://beepmark:PASSWORD@localhost:5432/beepmark_dev'
      ]
    : [
        'Start PostgreSQL (`sudo service postgresql start` or `brew services start postgresql`),',
        'or set DATABASE_URL to a running server: postgres://USER:PASSWORD@HOST:5432/beepmark_dev'
      ]
  return [`Cannot use PostgreSQL at ${redactedUrl}: ${error.message || error.code}`, ...hintLines].join('\n')
}
