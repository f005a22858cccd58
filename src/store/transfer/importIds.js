import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid'

import { CATALOG_SCHEMAS } from '../../csv/index.js'

// Changing ID_NAMESPACE or the parts of a derived id breaks deduplication against earlier imports.
const ID_NAMESPACE = parseUuid('3f0c6f0e-5b1d-4c57-9a43-7d2e8b61c4a9')

/** An id that is equal on every device, so that importing one file on two offline devices converges. */
export function deriveId (...parts) {
  return createNameBasedUuid(parts.join('|'), ID_NAMESPACE)
}

/** Clears each `exportedId` that several of `drafts` have, because the user has copied a row. */
export function clearRepeatedIds (drafts) {
  const firstDraftsById = new Map()
  for (const draft of drafts.filter(({ exportedId }) => exportedId)) {
    const firstDraft = firstDraftsById.get(draft.exportedId)
    if (firstDraft) firstDraft.exportedId = draft.exportedId = null
    else firstDraftsById.set(draft.exportedId, draft)
  }
}

/**
 * By entity, a Map from each id that an import cannot write to its state: 'stored', 'deleted', or 'replaceable' if the
 * record is deleted but may be added again under another id.
 */
export async function loadIdStates (database, { addsDeleted }) {
  const undoneIds = new Set((await database.query('SELECT id FROM undoneRuns')).map(row => row.id))
  const idStates = {}
  for (const entity of [...Object.keys(CATALOG_SCHEMAS), 'session', 'run']) {
    const states = await database.findIdStates(entity)
    states.forEach((state, id) => {
      if (state === 'reverted') states.delete(id)
      else if (state === 'deleted' && (addsDeleted || undoneIds.has(id))) states.set(id, 'replaceable')
    })
    idStates[entity] = states
  }
  return idStates
}

/** `id`, or the id that replaces it if its state is 'replaceable'. */
export function getCurrentId (states, id) {
  return states.get(id) === 'replaceable' ? getCurrentId(states, deriveId(id)) : id
}

/** `id`, or the id that replaces it if the record is deleted. It is the parent of new records. */
export function getParentId (states, id) {
  return states.has(id) && states.get(id) !== 'stored' ? getParentId(states, deriveId(id)) : id
}
