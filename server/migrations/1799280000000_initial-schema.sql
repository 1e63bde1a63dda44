-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text,
  home_spot_id text,
  health_sync boolean NOT NULL DEFAULT false,
  trial_ends_at timestamptz,
  -- The greatest sequence assigned to this user's dips and readings.
  sync_sequence bigint NOT NULL DEFAULT 0,
  -- DipSummary of models/season-stats.ts, rewritten by each sync that changes a dip.
  dip_summary jsonb NOT NULL DEFAULT '{"weekRuns": [], "countsBySeason": {}}',
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE rate_limits (
  -- A user id, or the keyed hash of an email address or IP address.
  subject text NOT NULL,
  name text NOT NULL,
  attempt_count integer NOT NULL,
  window_ends_at timestamptz NOT NULL,
  PRIMARY KEY (subject, name)
);

CREATE TABLE forecasts (
  spot_id text PRIMARY KEY,
  attempted_at timestamptz NOT NULL,
  next_refresh_at timestamptz NOT NULL,
  -- Not null while a replica fetches the sources.
  lease_expires_at timestamptz,
  is_stale boolean NOT NULL
);

CREATE TABLE forecast_sources (
  spot_id text NOT NULL REFERENCES forecasts ON DELETE CASCADE,
  source text NOT NULL CHECK (source IN ('air', 'water')),
  fetched_at timestamptz NOT NULL,
  last_modified text,
  PRIMARY KEY (spot_id, source)
);

CREATE TABLE water_observations (
  spot_id text NOT NULL REFERENCES forecasts ON DELETE CASCADE,
  time timestamptz NOT NULL,
  water_temp_c double precision,
  air_temp_c double precision,
  wind_ms double precision,
  PRIMARY KEY (spot_id, time)
);

-- A single row that spaces the forecast requests of all replicas.
CREATE TABLE forecast_throttle (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  next_request_at timestamptz NOT NULL
);

CREATE TABLE dips (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint NOT NULL,
  spot_id text NOT NULL,
  started_at timestamptz NOT NULL,
  duration_sec integer NOT NULL,
  water_temp_c double precision,
  sauna boolean NOT NULL,
  health_sample_id text,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, sequence)
);

CREATE TABLE readings (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint NOT NULL,
  spot_id text NOT NULL,
  temp_c double precision NOT NULL,
  taken_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, sequence)
);

CREATE TABLE followed_spots (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  spot_id text NOT NULL,
  sort_order integer NOT NULL,
  PRIMARY KEY (user_id, spot_id)
);

CREATE TABLE season_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('winter', 'summer')),
  start_date date NOT NULL,
  end_date date NOT NULL,
  goal integer NOT NULL,
  weekdays integer[] NOT NULL
);

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  code text NOT NULL UNIQUE,
  -- No cascade: ownership passes to another member before the owner is deleted.
  owner_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON groups (owner_id);

CREATE TABLE memberships (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  is_trial boolean NOT NULL
);

CREATE TABLE buddies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  phone_e164 text NOT NULL,
  UNIQUE (user_id, phone_e164)
);

CREATE TABLE check_ins (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: the alert uses the copies below and outlives the buddy.
  buddy_id uuid NOT NULL,
  buddy_name text NOT NULL,
  buddy_phone_e164 text NOT NULL,
  alert_text text NOT NULL,
  follow_up_text text NOT NULL,
  spot_id text NOT NULL,
  started_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  is_extended boolean NOT NULL DEFAULT false,
  state text NOT NULL CHECK (state IN ('active', 'closed', 'alerted', 'cancelled')),
  alert_sent_at timestamptz,
  -- When the next SMS is due: the alert while active, the follow-up once closed.
  send_at timestamptz,
  lease_expires_at timestamptz,
  attempt_count integer NOT NULL DEFAULT 0,
  CHECK (state <> 'active' OR send_at IS NOT NULL)
);
CREATE UNIQUE INDEX ON check_ins (user_id) WHERE state = 'active';
CREATE INDEX ON check_ins (user_id, started_at);
CREATE INDEX ON check_ins (send_at) WHERE send_at IS NOT NULL;

-- Check-outs that arrived before their Start request.
CREATE TABLE early_check_outs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  check_in_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, check_in_id)
);
