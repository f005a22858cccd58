/** The column's header, or its number if it has none. `t` is the translation function. */
export function getColumnName ({ header, index }, t) {
  return header || t('transfer.columns.unnamed', { number: index + 1 })
}
