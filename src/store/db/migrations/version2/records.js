const ADDED_COLUMNS = {
  drills: ['course TEXT'],
  sessions: ['utcOffsetMinutes INTEGER', 'course TEXT', 'drillSnapshot TEXT', 'isGuest INTEGER NOT NULL DEFAULT 0'],
  runs: [
    'distance INTEGER',
    "distanceUnit TEXT NOT NULL DEFAULT 'yd'",
    'isParOnly INTEGER',
    'reportedParResult TEXT',
    'course TEXT',
    'attemptId TEXT',
    'stringIndex INTEGER',
    'reportedPoints INTEGER',
    "shotLabels TEXT NOT NULL DEFAULT '{}'",
    "ignoredSounds TEXT NOT NULL DEFAULT '[]'",
    'needsShotConfirmation INTEGER NOT NULL DEFAULT 0',
    'hasUndetectedShots INTEGER NOT NULL DEFAULT 0'
  ]
}

/** Version 1 holds a run's distance only in its session's `setup`. */
async function copyDistancesToRuns ({ query, executeSql }) {
  for (const session of await query('SELECT id, setup FROM sessions')) {
    const { distance, distanceUnit } = JSON.parse(session.setup)
    if (distance === null) continue
    const parameters = [distance, distanceUnit, session.id]
    executeSql('UPDATE runs SET distance = ?, distanceUnit = ? WHERE sessionId = ?', parameters)
  }
}

export const RECORD_STEPS = [
  `CREATE TABLE routines (
    id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, mode TEXT NOT NULL, breakMs INTEGER NOT NULL, steps TEXT NOT NULL,
    createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
  )`,
  ...Object.entries(ADDED_COLUMNS).flatMap(([tableName, columns]) =>
    columns.map(column => `ALTER TABLE ${tableName} ADD COLUMN ${column}`)),
  copyDistancesToRuns
]
