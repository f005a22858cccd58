-- Up Migration

DO $$ BEGIN
  IF current_setting('server_encoding') <> 'UTF8' THEN
    RAISE 'The database encoding is %; create the database with ENCODING ''UTF8''', current_setting('server_encoding');
  END IF;
END $$;

-- Accounts

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email varchar(254) NOT NULL UNIQUE,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The greatest changed_at among the user's records.
  last_changed_at timestamptz NOT NULL DEFAULT 'epoch'
);

-- One row per sign-in. user_id is null after account deletion, so that the device can be told.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON devices (user_id);
CREATE INDEX ON devices (expires_at);

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  predecessor_hash bytea,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON refresh_tokens (device_id);

CREATE TABLE sign_in_challenges (
  id uuid PRIMARY KEY,
  email varchar(254) NOT NULL,
  code_hmac bytea NOT NULL,
  attempt_count smallint NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE throttle_counters (
  key_hmac bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Synced records. A row with deleted = true is a tombstone: it holds no content.

CREATE TABLE sync_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_state DEFAULT VALUES;

CREATE TABLE firearms (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  created_at timestamptz,
  deleted boolean NOT NULL,
  -- On a tombstone, true once a pushed session has referenced it.
  archived boolean,
  name varchar(40) CHECK (name <> ''),
  caliber varchar(20) CHECK (caliber <> ''),
  division varchar(30) CHECK (division <> ''),
  PRIMARY KEY (user_id, id),
  CONSTRAINT firearms_content_check CHECK (CASE WHEN deleted
    THEN num_nonnulls(created_at, name, caliber, division) = 0
    ELSE num_nulls(created_at, archived, name, caliber, division) = 0 END)
);

CREATE TYPE distance_unit AS ENUM ('yd', 'm');

CREATE TABLE drills (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  created_at timestamptz,
  par_ms integer CHECK (par_ms > 0),
  expected_shot_count smallint CHECK (expected_shot_count > 0),
  distance smallint CHECK (distance > 0),
  distance_unit distance_unit,
  repetition_count smallint CHECK (repetition_count > 0),
  deleted boolean NOT NULL,
  name varchar(50) CHECK (name <> ''),
  description varchar(300),
  reload_shots smallint[],
  transition_shots smallint[],
  PRIMARY KEY (user_id, id),
  CONSTRAINT drills_content_check CHECK (CASE WHEN deleted
    THEN num_nonnulls(created_at, name, description) = 0
    ELSE num_nulls(created_at, name, description, distance_unit, repetition_count, reload_shots, transition_shots) = 0 END)
);

CREATE TYPE session_mode AS ENUM ('live', 'dry');

CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  firearm_id uuid,
  changed_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  created_at timestamptz,
  date timestamptz,
  mode session_mode,
  deleted boolean NOT NULL,
  drill_type varchar(50) CHECK (drill_type <> ''),
  location varchar(80),
  notes varchar(4000),
  setup jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, firearm_id) REFERENCES firearms,
  CONSTRAINT sessions_content_check CHECK (CASE WHEN deleted
    THEN num_nonnulls(created_at, date, mode, drill_type, location, notes, setup, firearm_id) = 0
    ELSE num_nulls(created_at, date, mode, drill_type, location, notes, setup) = 0 END)
);

CREATE TYPE shot_mode AS ENUM ('single', 'multi');
CREATE TYPE run_status AS ENUM ('complete', 'noShots', 'aborted');
CREATE TYPE run_source AS ENUM ('timer', 'manual', 'import');

-- Shots are only read and written with their run. The attributes carry the payload's field names,
-- so that to_json(shots) is the payload.
CREATE TYPE shot AS (
  id uuid,
  "peakDb" double precision,
  "timeMs" integer,
  "splitMs" integer,
  index smallint,
  removed boolean
);

CREATE TABLE runs (
  -- References users through the session. A second foreign key would add a check to every row of a large insert.
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid,
  changed_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  beep_at timestamptz,
  shot_mode shot_mode,
  status run_status,
  source run_source,
  first_shot_ms integer CHECK (first_shot_ms >= 0),
  total_ms integer CHECK (total_ms >= 0),
  par_ms integer CHECK (par_ms > 0),
  start_delay_ms smallint CHECK (start_delay_ms >= 0),
  sensitivity smallint CHECK (sensitivity BETWEEN 1 AND 10),
  expected_shot_count smallint CHECK (expected_shot_count > 0),
  is_start_estimated boolean,
  deleted boolean NOT NULL,
  reload_shots smallint[],
  transition_shots smallint[],
  score jsonb,
  shots shot[] CHECK (cardinality(shots) <= 100),
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions,
  CONSTRAINT runs_content_check CHECK (CASE WHEN deleted
    THEN num_nonnulls(beep_at, first_shot_ms, total_ms, score, shots) = 0
    ELSE num_nulls(session_id, beep_at, shot_mode, status, source, is_start_estimated, reload_shots, transition_shots, shots) = 0 END)
);

CREATE TABLE photos (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  session_id uuid,
  changed_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  created_at timestamptz,
  width smallint CHECK (width > 0),
  height smallint CHECK (height > 0),
  -- The size of the file at remote_key; meaningless while remote_key is null.
  byte_count integer,
  deleted boolean NOT NULL,
  remote_key varchar(200),
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions,
  CONSTRAINT photos_content_check CHECK (CASE WHEN deleted
    THEN num_nonnulls(created_at, width, height, remote_key) = 0
    ELSE num_nulls(session_id, created_at, width, height) = 0 END)
);

-- Each predicate limits its index to queries that filter on that column. Without it, the planner serves
-- primary key lookups and foreign key checks from these indexes when it expects few rows per user,
-- and then reads a large log in full for every row.
CREATE UNIQUE INDEX ON firearms (user_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE UNIQUE INDEX ON drills (user_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE UNIQUE INDEX ON sessions (user_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE UNIQUE INDEX ON runs (user_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE UNIQUE INDEX ON photos (user_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX ON sessions (firearm_id, user_id) WHERE firearm_id IS NOT NULL;
CREATE INDEX ON runs (session_id, user_id) WHERE session_id IS NOT NULL;
CREATE INDEX ON photos (session_id, user_id) WHERE session_id IS NOT NULL;

-- The photo store keys that await removal: a deleted photo's file or a deleted user's directory.
CREATE TABLE photo_removals (
  key text COLLATE "C" PRIMARY KEY,
  next_attempt_at timestamptz NOT NULL DEFAULT now()
);
