-- Up Migration

CREATE TABLE routines (
  -- The cascade lets a replica of the previous version delete an account.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  created_at timestamptz,
  break_ms integer CHECK (break_ms > 0),
  mode session_mode,
  deleted boolean NOT NULL,
  name varchar(50) CHECK (name <> ''),
  steps jsonb,
  PRIMARY KEY (user_id, id),
  CONSTRAINT routines_content_check CHECK (CASE WHEN deleted
    THEN num_nonnulls(created_at, break_ms, mode, name, steps) = 0
    ELSE num_nulls(created_at, break_ms, mode, name, steps) = 0 END)
);

CREATE UNIQUE INDEX ON routines (user_id, changed_at) WHERE changed_at IS NOT NULL;

-- Each added_content_check extends its table's content_check. A tombstone may hold a column's default.

ALTER TABLE drills
  ADD COLUMN course jsonb,
  ADD CONSTRAINT drills_added_content_check CHECK (NOT deleted OR course IS NULL);

ALTER TABLE sessions
  ADD COLUMN utc_offset_minutes smallint,
  ADD COLUMN is_guest boolean DEFAULT false,
  ADD COLUMN course jsonb,
  ADD COLUMN drill_snapshot jsonb,
  ADD CONSTRAINT sessions_added_content_check CHECK (CASE WHEN deleted
    THEN num_nonnulls(utc_offset_minutes, nullif(is_guest, false), course, drill_snapshot) = 0
    ELSE is_guest IS NOT NULL END);

CREATE TYPE par_result AS ENUM ('made', 'missed');

ALTER TABLE runs
  ADD COLUMN attempt_id uuid,
  ADD COLUMN reported_par_result par_result,
  ADD COLUMN distance_unit distance_unit DEFAULT 'yd',
  ADD COLUMN distance smallint CHECK (distance > 0),
  ADD COLUMN string_index smallint CHECK (string_index >= 0),
  ADD COLUMN reported_points smallint CHECK (reported_points >= 0),
  ADD COLUMN is_par_only boolean,
  ADD COLUMN needs_shot_confirmation boolean DEFAULT false,
  ADD COLUMN has_undetected_shots boolean DEFAULT false,
  ADD COLUMN course jsonb,
  ADD COLUMN shot_labels jsonb DEFAULT '{}',
  ADD COLUMN ignored_sounds jsonb DEFAULT '[]',
  ADD CONSTRAINT runs_added_content_check CHECK (CASE WHEN deleted
    THEN num_nonnulls(
      attempt_id, reported_par_result, nullif(distance_unit, 'yd'), distance, string_index, reported_points,
      is_par_only, nullif(needs_shot_confirmation, false), course, nullif(shot_labels, '{}'),
      nullif(ignored_sounds, '[]'), nullif(has_undetected_shots, false)
    ) = 0
    ELSE num_nulls(distance_unit, needs_shot_confirmation, has_undetected_shots, shot_labels, ignored_sounds) = 0 END);

-- changed_at stays: the app's own migration resets its pull cursor.
UPDATE runs
SET distance = (setup ->> 'distance')::smallint, distance_unit = (setup ->> 'distanceUnit')::distance_unit
FROM sessions
WHERE sessions.user_id = runs.user_id AND sessions.id = session_id
  AND NOT runs.deleted AND setup ->> 'distance' IS NOT NULL;

-- The user's rows in the record tables, tombstones included.
ALTER TABLE users ADD COLUMN record_count integer NOT NULL DEFAULT 0;
UPDATE users SET record_count =
  (SELECT count(*) FROM firearms WHERE user_id = users.id) +
  (SELECT count(*) FROM drills WHERE user_id = users.id) +
  (SELECT count(*) FROM sessions WHERE user_id = users.id) +
  (SELECT count(*) FROM runs WHERE user_id = users.id) +
  (SELECT count(*) FROM photos WHERE user_id = users.id);
