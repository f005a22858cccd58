import { randomUUID } from 'node:crypto'

import { RECORD_SCHEMAS } from '@beepmark/protocol'

import { buildFirearm, buildRoutine, buildRun, buildSession } from '../fakes/recordBuilders.js'

const RECORD_BUILDERS = {
  firearm: buildFirearm,
  drill: fields => ({ id: randomUUID(), name: 'Test Drill', ...fields }),
  routine: buildRoutine,
  session: buildSession,
  run: buildRun,
  photo: fields => ({ id: randomUUID(), width: 2048, height: 1536, ...fields })
}

/** A past timestamp, which the server never caps; a greater `second` is later. */
export function getTimestamp (second) {
  return new Date(Date.UTC(2020, 0, 1, 0, 0, second)).toISOString()
}

/** A push item that creates a record, with the full payload as the app sends it. */
export function buildUpsert (entity, fields) {
  const createdAt = getTimestamp(0)
  const payload = RECORD_SCHEMAS[entity].parse(RECORD_BUILDERS[entity]({ createdAt, updatedAt: createdAt, ...fields }))
  return { entity, entityId: payload.id, op: 'upsert', payload, updatedAt: payload.updatedAt }
}

/** A push item that changes `fields`, unvalidated, in the record of `item`. */
export function buildEdit (item, updatedAt, fields) {
  return { ...item, updatedAt, payload: { ...item.payload, ...fields, updatedAt } }
}

export function buildDelete (item, updatedAt) {
  return { ...item, op: 'delete', updatedAt, payload: { id: item.entityId, sessionId: item.payload.sessionId } }
}

/** Push items for one record of each entity, linked to each other, by entity name and parents first. */
export function buildLinkedUpserts () {
  const firearm = buildUpsert('firearm')
  const session = buildUpsert('session', { firearmId: firearm.entityId })
  const sessionId = session.entityId
  return {
    firearm,
    drill: buildUpsert('drill'),
    routine: buildUpsert('routine'),
    session,
    run: buildUpsert('run', { sessionId }),
    photo: buildUpsert('photo', { sessionId })
  }
}

/** Bytes that pass the server's JPEG signature check and differ on each call. */
export function buildJpegBytes (byteCount = 1000) {
  return Buffer.concat([Buffer.from([0xFF, 0xD8, 0xFF]), Buffer.alloc(byteCount, randomUUID())], byteCount)
}
