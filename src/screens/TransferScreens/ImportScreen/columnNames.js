/** The column's header, or its number if it has none. `t` is the translation function. */
export function getColumnName (table, columnIndex, t) {
  return table.headers[columnIndex] || t('transfer.columns.unnamed', { number: columnIndex + 1 })
}
