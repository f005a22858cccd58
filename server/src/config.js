import { z } from 'zod'

const MIN_SECRET_LENGTH = 32

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine(range => !range.endsWith('/0'))

// Each description completes the sentence "<VARIABLE> must be …".
const VARIABLES = {
  databaseUrl: ['DATABASE_URL', z.string().regex(/^postgres(ql)?:\/\//).describe('a postgres:// URL')],
  tokenSecret: ['TOKEN_SECRET', z.string().min(MIN_SECRET_LENGTH)
    .describe(`at least ${MIN_SECRET_LENGTH} characters; generate one with \`openssl rand -hex 32\``)],
  publicUrl: ['PUBLIC_URL', z.url().regex(/^https?:\/\/[^?#]+$/).transform(url => url.replace(/\/+$/, ''))
    .describe('the http:// or https:// URL at which devices reach the API, without a query')],
  smtpUrl: ['SMTP_URL', z.url().regex(/^smtps?:\/\/./).describe('an smtp:// or smtps:// URL')],
  mailFrom: ['MAIL_FROM', z.string().regex(/^.+@.+$/).describe('a sender such as "Beepmark <sign-in@example.com>"')],
  photoDirectory: ['PHOTO_DIRECTORY', z.string().describe('the path of the directory for photos')],
  port: ['PORT', z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65_535)).default(3000)
    .describe('an integer from 0 to 65535')],
  host: ['HOST', z.string().default('127.0.0.1').describe('the address to listen on')],
  trustedProxies: [
    'TRUSTED_PROXIES',
    z
      .string()
      .transform(list => list.trim().split(/\s*,\s*/))
      .pipe(z.array(proxySchema))
      .default([])
      .describe('a comma-separated list of IP addresses or CIDR ranges narrower than /0')
  ],
  logLevel: ['LOG_LEVEL', z.enum(['error', 'warn', 'info']).default('info').describe('error, warn or info')]
}

/**
 * Reads the settings `keys` from `environment`. The error names every missing or invalid variable, and never a value.
 */
export function readConfig (environment, keys = Object.keys(VARIABLES)) {
  const config = {}
  const messages = []
  for (const key of keys) {
    const [name, schema] = VARIABLES[key]
    const value = environment[name] || undefined
    const result = schema.safeParse(value)
    if (result.success) config[key] = result.data
    else messages.push(`${name} is ${value ? 'invalid' : 'not set'}: it must be ${schema.description}.`)
  }
  if (messages.length > 0) throw new Error(messages.join('\n'))
  return config
}
