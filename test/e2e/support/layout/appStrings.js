import { readFileSync, readdirSync } from 'node:fs'

const RESOURCE_DIRECTORY = new URL('../../../../src/i18n/resources/en/', import.meta.url)

const collectStrings = value => typeof value === 'string' ? [value] : Object.values(value).flatMap(collectStrings)

/** The app's own labels, which unlike user text may never be truncated. */
export const APP_STRINGS = readdirSync(RESOURCE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.json'))
  .flatMap(fileName => collectStrings(JSON.parse(readFileSync(new URL(fileName, RESOURCE_DIRECTORY), 'utf8'))))
