export const CALIBRATION_STEPS = [
  'ALTER TABLE calibrations RENAME TO version1Calibrations',
  // firearmId is '' for sessions without a firearm, and day is '' unless the row applies to one day only.
  `CREATE TABLE calibrations (
    firearmId TEXT NOT NULL, mode TEXT NOT NULL, isGuest INTEGER NOT NULL DEFAULT 0, day TEXT NOT NULL DEFAULT '',
    sensitivity INTEGER, profile TEXT, PRIMARY KEY (firearmId, mode, isGuest, day)
  )`,
  'INSERT INTO calibrations (firearmId, mode, sensitivity) SELECT * FROM version1Calibrations',
  'DROP TABLE version1Calibrations',
  // shotTimes lists the shots of the last classification, so that a correction by the shooter is recognizable.
  `CREATE TABLE runSounds (
    runId TEXT PRIMARY KEY NOT NULL, isCalibrationMismatch INTEGER NOT NULL, isReclassified INTEGER NOT NULL DEFAULT 0,
    shotTimes TEXT NOT NULL, detection TEXT NOT NULL
  )`
]
