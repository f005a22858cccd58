import { mapEntities } from '@beepmark/protocol'

const DELETED_FIELD = { name: 'deleted', type: 'boolean' }

export function getColumnName (field) {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)
}

/** By entity name: the table, its `parent` reference and one `{ field, type, name }` per column. */
export const TABLES = mapEntities(({ entity, tableName, parent, fields }) => ({
  entity,
  name: tableName,
  parent,
  columns: [...fields, DELETED_FIELD].map(({ name, type }) => ({ field: name, type, name: getColumnName(name) }))
}))
