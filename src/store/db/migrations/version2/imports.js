// Device-only tables for Undo. recordIds is a JSON array of one batch, and createdAt the value that it gave them.
// isSent is 0 until a push request may have held one of the import's records.
export const IMPORT_STEPS = [
  `CREATE TABLE imports (
    id TEXT PRIMARY KEY NOT NULL, fileName TEXT NOT NULL, importedAt TEXT NOT NULL, runCount INTEGER NOT NULL,
    isSent INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE importBatches (
    importId TEXT NOT NULL, entity TEXT NOT NULL, hasExportedIds INTEGER NOT NULL, recordIds TEXT NOT NULL,
    createdAt TEXT
  )`,
  // Edited runs that an Undo removed. Their tombstones equal those of runs that the shooter deleted.
  'CREATE TABLE undoneRuns (id TEXT PRIMARY KEY NOT NULL)'
]
