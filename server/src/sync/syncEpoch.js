/** Assigns a new epoch and returns it. Each device then pulls from the start and pushes everything that it holds. */
export async function rotateSyncEpoch (database) {
  const { rows: [state] } = await database.query('UPDATE sync_state SET epoch = DEFAULT RETURNING epoch')
  return state.epoch
}
