// A deleted firearm that a session references must become archived, but its tombstone has no text. The tombstone
// is therefore flagged with archived = true, and the next upsert of that firearm supplies the text, however old it is.

/**
 * Flags the tombstones `ids`, which pushed sessions reference. Their changed_at stays, since no pulled field changes.
 */
export async function flagRequiredFirearms ({ query, userId }, ids) {
  if (ids.length > 0) {
    await query('UPDATE firearms SET archived = true WHERE user_id = $1 AND id = ANY($2)', [userId, ids])
  }
}

/** Returns the Set of the ids of the user's flagged tombstones. */
export async function findRequiredFirearmIds ({ query, userId }) {
  const { rows } = await query('SELECT id FROM firearms WHERE user_id = $1 AND deleted AND archived', [userId])
  return new Set(rows.map(row => row.id))
}
