const createQuotaError = description =>
  ({ code: 'quota_exceeded', message: `The account has reached its quota of ${description}.` })

/** Tracks the user's record and photo counts during the push of `items`, in a transaction that holds the user lock. */
export async function createQuotaTracker ({ query, userId, recordCount: initialRecordCount }, quota, items) {
  let recordCount = initialRecordCount
  let photoCount = items.some(item => item.entity === 'photo') ? await countPhotos(query, userId) : 0

  return {
    /** Counts `record`, which replaces `stored` if that is defined. Returns an item error if it exceeds the quota. */
    reserveRecord (entity, record, stored) {
      const isAddedPhoto = entity === 'photo' && !record.deleted && (!stored || stored.deleted)
      if (isAddedPhoto && photoCount >= quota.photoCount) return createQuotaError(`${quota.photoCount} photos`)
      if (!stored && recordCount >= quota.recordCount) return createQuotaError(`${quota.recordCount} records`)
      if (isAddedPhoto) photoCount++
      if (!stored) recordCount++
      return null
    },

    async saveRecordCount () {
      if (recordCount > initialRecordCount) {
        await query('UPDATE users SET record_count = $2 WHERE id = $1', [userId, recordCount])
      }
    }
  }
}

async function countPhotos (query, userId) {
  const { rows } = await query('SELECT count(*)::integer FROM photos WHERE user_id = $1 AND NOT deleted', [userId])
  return rows[0].count
}
