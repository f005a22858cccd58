CREATE TYPE public.distance_unit AS ENUM (
    'yd',
    'm'
);
CREATE TYPE public.run_source AS ENUM (
    'timer',
    'manual',
    'import'
);
CREATE TYPE public.run_status AS ENUM (
    'complete',
    'noShots',
    'aborted'
);
CREATE TYPE public.session_mode AS ENUM (
    'live',
    'dry'
);
CREATE TYPE public.shot AS (
	id uuid,
	"peakDb" double precision,
	"timeMs" integer,
	"splitMs" integer,
	index smallint,
	removed boolean
);
CREATE TYPE public.shot_mode AS ENUM (
    'single',
    'multi'
);
CREATE TABLE public.devices (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.drills (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    changed_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone,
    par_ms integer,
    expected_shot_count smallint,
    distance smallint,
    distance_unit public.distance_unit,
    repetition_count smallint,
    deleted boolean NOT NULL,
    name character varying(50),
    description character varying(300),
    reload_shots smallint[],
    transition_shots smallint[],
    CONSTRAINT drills_content_check CHECK (
CASE
    WHEN deleted THEN (num_nonnulls(created_at, name, description) = 0)
    ELSE (num_nulls(created_at, name, description, distance_unit, repetition_count, reload_shots, transition_shots) = 0)
END),
    CONSTRAINT drills_distance_check CHECK ((distance > 0)),
    CONSTRAINT drills_expected_shot_count_check CHECK ((expected_shot_count > 0)),
    CONSTRAINT drills_name_check CHECK (((name)::text <> ''::text)),
    CONSTRAINT drills_par_ms_check CHECK ((par_ms > 0)),
    CONSTRAINT drills_repetition_count_check CHECK ((repetition_count > 0))
);
CREATE TABLE public.firearms (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    changed_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone,
    deleted boolean NOT NULL,
    archived boolean,
    name character varying(40),
    caliber character varying(20),
    division character varying(30),
    CONSTRAINT firearms_caliber_check CHECK (((caliber)::text <> ''::text)),
    CONSTRAINT firearms_content_check CHECK (
CASE
    WHEN deleted THEN (num_nonnulls(created_at, name, caliber, division) = 0)
    ELSE (num_nulls(created_at, archived, name, caliber, division) = 0)
END),
    CONSTRAINT firearms_division_check CHECK (((division)::text <> ''::text)),
    CONSTRAINT firearms_name_check CHECK (((name)::text <> ''::text))
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.photo_removals (
    key text NOT NULL COLLATE pg_catalog."C",
    next_attempt_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.photos (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    session_id uuid,
    changed_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone,
    width smallint,
    height smallint,
    byte_count integer,
    deleted boolean NOT NULL,
    remote_key character varying(200),
    CONSTRAINT photos_content_check CHECK (
CASE
    WHEN deleted THEN (num_nonnulls(created_at, width, height, remote_key) = 0)
    ELSE (num_nulls(session_id, created_at, width, height) = 0)
END),
    CONSTRAINT photos_height_check CHECK ((height > 0)),
    CONSTRAINT photos_width_check CHECK ((width > 0))
);
CREATE TABLE public.refresh_tokens (
    token_hash bytea NOT NULL,
    device_id uuid NOT NULL,
    predecessor_hash bytea,
    created_at timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
CREATE TABLE public.runs (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    session_id uuid,
    changed_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    beep_at timestamp with time zone,
    shot_mode public.shot_mode,
    status public.run_status,
    source public.run_source,
    first_shot_ms integer,
    total_ms integer,
    par_ms integer,
    start_delay_ms smallint,
    sensitivity smallint,
    expected_shot_count smallint,
    is_start_estimated boolean,
    deleted boolean NOT NULL,
    reload_shots smallint[],
    transition_shots smallint[],
    score jsonb,
    shots public.shot[],
    CONSTRAINT runs_content_check CHECK (
CASE
    WHEN deleted THEN (num_nonnulls(beep_at, first_shot_ms, total_ms, score, shots) = 0)
    ELSE (num_nulls(session_id, beep_at, shot_mode, status, source, is_start_estimated, reload_shots, transition_shots, shots) = 0)
END),
    CONSTRAINT runs_expected_shot_count_check CHECK ((expected_shot_count > 0)),
    CONSTRAINT runs_first_shot_ms_check CHECK ((first_shot_ms >= 0)),
    CONSTRAINT runs_par_ms_check CHECK ((par_ms > 0)),
    CONSTRAINT runs_sensitivity_check CHECK (((sensitivity >= 1) AND (sensitivity <= 10))),
    CONSTRAINT runs_shots_check CHECK ((cardinality(shots) <= 100)),
    CONSTRAINT runs_start_delay_ms_check CHECK ((start_delay_ms >= 0)),
    CONSTRAINT runs_total_ms_check CHECK ((total_ms >= 0))
);
CREATE TABLE public.sessions (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    firearm_id uuid,
    changed_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone,
    date timestamp with time zone,
    mode public.session_mode,
    deleted boolean NOT NULL,
    drill_type character varying(50),
    location character varying(80),
    notes character varying(4000),
    setup jsonb,
    CONSTRAINT sessions_content_check CHECK (
CASE
    WHEN deleted THEN (num_nonnulls(created_at, date, mode, drill_type, location, notes, setup, firearm_id) = 0)
    ELSE (num_nulls(created_at, date, mode, drill_type, location, notes, setup) = 0)
END),
    CONSTRAINT sessions_drill_type_check CHECK (((drill_type)::text <> ''::text))
);
CREATE TABLE public.sign_in_challenges (
    id uuid NOT NULL,
    email character varying(254) NOT NULL,
    code_hmac bytea NOT NULL,
    attempt_count smallint DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sync_state (
    is_singleton boolean DEFAULT true NOT NULL,
    epoch uuid DEFAULT gen_random_uuid() NOT NULL,
    CONSTRAINT sync_state_is_singleton_check CHECK (is_singleton)
);
CREATE TABLE public.throttle_counters (
    key_hmac bytea NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email character varying(254) NOT NULL,
    display_name text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    last_changed_at timestamp with time zone DEFAULT '1970-01-01 00:00:00+00'::timestamp with time zone NOT NULL
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.devices VALUES ('ece3a7e2-e338-4434-b084-8ba83dad1837', 'be26d83e-5412-4b57-b298-e81f53eb5ef2', '2027-07-07 02:55:50.965001+00');
INSERT INTO public.drills VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', '820afa5c-ea68-4006-9610-00b82a39c816', '2027-01-08 02:55:51.662+00', '2027-01-08 02:55:51.335+00', '2027-01-08 02:55:51.335+00', 3500, 4, 10, 'm', 1, false, 'Two-Reload-Two', 'From the holster', '{3}', '{}');
INSERT INTO public.firearms VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', '1c156b0b-9cb1-4a69-b1b3-66c8454f87cc', '2027-01-08 02:55:51.661+00', '2027-01-08 02:55:51.327+00', '2027-01-08 02:55:51.327+00', false, false, 'Shadow 2', '9mm', 'Production');
INSERT INTO public.migrations VALUES (1, '1799355600000_create-tables', '2027-01-08 02:55:50.592065');
INSERT INTO public.photos VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', 'a49f2271-8309-457d-b551-10fe20c74afe', 'b6df2745-f218-47e2-91f7-9105f50c4f42', '2027-01-08 02:55:51.753+00', '2027-01-08 02:55:51.47+00', '2027-01-08 02:55:51.47+00', 2048, 1536, 24, false, 'be/be26d83e-5412-4b57-b298-e81f53eb5ef2/a49f2271-8309-457d-b551-10fe20c74afe.jpg');
INSERT INTO public.refresh_tokens VALUES ('\xd08ceed430999a00544bb3b8dfab87ee6c708cf575245f6216bcd56cd2e16da1', 'ece3a7e2-e338-4434-b084-8ba83dad1837', NULL, '2027-01-08 02:55:50.971654+00');
INSERT INTO public.runs VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', 'c57ef071-d38f-4bf3-847d-cb7ebc93fc49', 'b6df2745-f218-47e2-91f7-9105f50c4f42', '2027-01-08 02:55:51.664+00', '2027-01-08 02:55:51.412+00', '2027-01-05 12:02:00+00', 'multi', 'complete', 'timer', 400, 3600, 3500, 2000, 5, 4, false, false, '{3}', '{}', NULL, '{"(589acdf2-1a06-4ef6-8141-af05de89eb3e,-3,400,0,0,f)","(1c87f245-f945-46fb-931b-3e01bc94b81f,-3,1100,700,1,f)","(950155cd-258f-4ae6-8cbe-b21c798005f0,-3,1300,200,2,f)","(114b36e4-6688-420b-aa55-9573a2c11d26,-3,3400,2100,3,f)","(345b01aa-851c-44cb-86f9-7d172f363fc9,-3,3600,200,4,f)"}');
INSERT INTO public.runs VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', 'c1f8f712-7124-4067-aa0b-4a0a1ffe7195', 'b6df2745-f218-47e2-91f7-9105f50c4f42', '2027-01-08 02:55:51.665+00', '2027-01-08 02:55:51.432+00', '2027-01-05 12:03:00+00', 'multi', 'complete', 'timer', 900, 2200, 3500, 2000, 5, 4, false, false, '{3}', '{}', NULL, '{"(93d2050f-9b1f-4bfe-9da6-083ef7b5ef4c,-3,900,0,0,f)","(be2817a7-9667-4c4f-b92b-647075dfc307,-3,1000,100,1,f)","(40b05673-80a7-41bf-86fc-5105cac4a972,-3,2000,1000,2,f)","(a20e2267-f9f6-4fcd-bf38-d8aa5d62f317,-3,2200,200,3,f)"}');
INSERT INTO public.runs VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', '2af10726-1e41-4fcd-ba0d-e9845c6d12c0', 'b6df2745-f218-47e2-91f7-9105f50c4f42', '2027-01-08 02:55:51.667+00', '2027-01-08 02:55:51.444+00', '2027-01-05 12:01:00+00', 'multi', 'complete', 'timer', 1200, 3250, 3500, 2000, 5, 4, false, false, '{3}', '{}', '{"miss": 0, "alpha": 3, "delta": 0, "steel": 0, "charlie": 1, "noShoot": 0, "procedural": 0, "powerFactor": "minor"}', '{"(a44617a3-7018-486c-86c5-03e7edc52422,-3,1200,0,0,f)","(e969ad0e-e1a6-4044-871b-13453b53886d,-3,1450,250,1,f)","(442f80dc-c21f-475d-bd26-66e2029677b7,-3,3000,1550,2,f)","(f5bb0249-9163-45c5-826e-5d6d6de8057b,-3,3250,250,3,f)"}');
INSERT INTO public.runs VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', '08dbc59d-b858-4df6-a96e-853d911f56bb', 'b6df2745-f218-47e2-91f7-9105f50c4f42', '2027-01-08 02:55:51.837+00', '2027-01-08 02:55:51.781+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, true, NULL, NULL, NULL, NULL);
INSERT INTO public.sessions VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', 'b6df2745-f218-47e2-91f7-9105f50c4f42', '1c156b0b-9cb1-4a69-b1b3-66c8454f87cc', '2027-01-08 02:55:51.663+00', '2027-01-08 02:55:51.362+00', '2027-01-08 02:55:51.362+00', '2027-01-05 12:00:00+00', 'live', false, 'Two-Reload-Two', 'Bay 3', '', '{"parMs": 3500, "restMs": 4000, "distance": 10, "shotMode": "multi", "isParOnly": false, "parStepMs": 0, "reloadShots": [3], "distanceUnit": "m", "isFlashEnabled": false, "minFirstShotMs": null, "repetitionCount": 1, "transitionShots": [], "expectedShotCount": 4, "isAutoStopEnabled": false}');
INSERT INTO public.sync_state VALUES (true, 'a66cd72d-910e-4ff6-a63b-541ebb10f3c4');
INSERT INTO public.throttle_counters VALUES ('\xba77d8c9d7bc61e93b3ea3dc91f9981c195dd32c9901a8cc832ecafcd2fe3a49', 1, '2027-01-08 03:55:50.939626+00');
INSERT INTO public.throttle_counters VALUES ('\x0af1aee1917f21bfd780ee8c9706c119e97a063af0e22fb2ce03e5fb4b28e6e0', 1, '2027-01-08 03:55:50.946924+00');
INSERT INTO public.throttle_counters VALUES ('\x1ff73cbc7638e31abd3cc4768f4c836d1a298621e06c4addaf9a1af7d1647dc6', 1, '2027-01-08 03:55:50.959807+00');
INSERT INTO public.users VALUES ('be26d83e-5412-4b57-b298-e81f53eb5ef2', 'shooter@example.com', 'shooter', '2027-01-08 02:55:50.965001+00', '2027-01-08 02:55:51.837+00');
SELECT pg_catalog.setval('public.migrations_id_seq', 1, true);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.drills
    ADD CONSTRAINT drills_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.firearms
    ADD CONSTRAINT firearms_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photo_removals
    ADD CONSTRAINT photo_removals_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.runs
    ADD CONSTRAINT runs_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sign_in_challenges
    ADD CONSTRAINT sign_in_challenges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_state
    ADD CONSTRAINT sync_state_pkey PRIMARY KEY (is_singleton);
ALTER TABLE ONLY public.throttle_counters
    ADD CONSTRAINT throttle_counters_pkey PRIMARY KEY (key_hmac);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX devices_expires_at_idx ON public.devices USING btree (expires_at);
CREATE INDEX devices_user_id_idx ON public.devices USING btree (user_id);
CREATE UNIQUE INDEX drills_user_id_changed_at_idx ON public.drills USING btree (user_id, changed_at) WHERE (changed_at IS NOT NULL);
CREATE UNIQUE INDEX firearms_user_id_changed_at_idx ON public.firearms USING btree (user_id, changed_at) WHERE (changed_at IS NOT NULL);
CREATE INDEX photos_session_id_user_id_idx ON public.photos USING btree (session_id, user_id) WHERE (session_id IS NOT NULL);
CREATE UNIQUE INDEX photos_user_id_changed_at_idx ON public.photos USING btree (user_id, changed_at) WHERE (changed_at IS NOT NULL);
CREATE INDEX refresh_tokens_device_id_idx ON public.refresh_tokens USING btree (device_id);
CREATE INDEX runs_session_id_user_id_idx ON public.runs USING btree (session_id, user_id) WHERE (session_id IS NOT NULL);
CREATE UNIQUE INDEX runs_user_id_changed_at_idx ON public.runs USING btree (user_id, changed_at) WHERE (changed_at IS NOT NULL);
CREATE INDEX sessions_firearm_id_user_id_idx ON public.sessions USING btree (firearm_id, user_id) WHERE (firearm_id IS NOT NULL);
CREATE UNIQUE INDEX sessions_user_id_changed_at_idx ON public.sessions USING btree (user_id, changed_at) WHERE (changed_at IS NOT NULL);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.drills
    ADD CONSTRAINT drills_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.firearms
    ADD CONSTRAINT firearms_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_user_id_session_id_fkey FOREIGN KEY (user_id, session_id) REFERENCES public.sessions(user_id, id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_device_id_fkey FOREIGN KEY (device_id) REFERENCES public.devices(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.runs
    ADD CONSTRAINT runs_user_id_session_id_fkey FOREIGN KEY (user_id, session_id) REFERENCES public.sessions(user_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_firearm_id_fkey FOREIGN KEY (user_id, firearm_id) REFERENCES public.firearms(user_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
