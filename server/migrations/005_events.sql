-- Up Migration

CREATE TABLE events (
  received_at timestamptz NOT NULL,
  -- From the device's clock, which may be wrong.
  occurred_at timestamptz NOT NULL,
  install_id uuid NOT NULL,
  platform text NOT NULL,
  app_version text NOT NULL,
  name text NOT NULL,
  -- The event's other fields, as declared in openapi.yaml.
  properties jsonb NOT NULL
);

CREATE INDEX events_received_at_index ON events (received_at);

-- Down Migration

DROP TABLE events;
