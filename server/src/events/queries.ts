import { defineStatement } from '../db/statement.js';

export const insertEvents = defineStatement<
  [receivedAt: Date, installId: string, platform: string, eventsJson: string],
  never
>(`
  INSERT INTO events (received_at, occurred_at, install_id, platform, app_version, name, properties)
  SELECT $1, "occurredAt", $2, $3, "appVersion", event ->> 'name', event - 'name'
  FROM json_to_recordset($4) AS batch ("occurredAt" timestamptz, "appVersion" text, event jsonb)`);

/** Deletes a bounded number of rows, to stay within the statement timeout. */
export const deleteEventsBefore = defineStatement<[cutoff: Date, maxRowCount: number], object>(`
  DELETE FROM events
  WHERE ctid = ANY (ARRAY(SELECT ctid FROM events WHERE received_at < $1 LIMIT $2))
  RETURNING true`);
