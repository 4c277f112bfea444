-- The preview stored simulated runs with their samples and no session.
INSERT INTO sessions (id, profile_id, source, started_at, ended_at, state, resort_id, day_key)
SELECT session_id, '', 'replayed', min(started_at), max(ended_at), 'finished', min(resort_id), min(day_key)
FROM runs JOIN run_samples ON run_id = id
WHERE session_id NOT IN (SELECT id FROM sessions)
GROUP BY session_id;
--> statement-breakpoint
UPDATE runs SET source = 'replayed' WHERE session_id IN (SELECT id FROM sessions WHERE source = 'replayed');
--> statement-breakpoint
-- A session is its newest run's account's. An open one without a run is the account's that is signed in.
UPDATE sessions SET account_id = CASE
  WHEN id IN (SELECT session_id FROM runs)
  THEN (SELECT account_id FROM runs WHERE session_id = sessions.id ORDER BY started_at DESC LIMIT 1)
  WHEN state != 'finished' THEN (SELECT id FROM accounts WHERE state IN ('signedIn', 'expired'))
END;
--> statement-breakpoint
-- Each run kept 120 s before it and 60 s after. Two runs divide what they share, and a hole of 1 ms keeps them apart,
-- since the rider may have paused there.
INSERT INTO recording_parts (session_id, first_t, last_t, samples)
SELECT session_id, max(started_at - 120000, coalesce(lag(last_t) OVER by_start + 1, 0)), last_t, samples
FROM (
  SELECT session_id, started_at, samples, min(ended_at + 60000, max(
    ended_at + 1,
    min(ended_at + 15000, (ended_at + next_t) / 2),
    next_t - 120001
  )) AS last_t
  FROM (
    SELECT session_id, runs.started_at, runs.ended_at, samples, coalesce(
      lead(runs.started_at) OVER (PARTITION BY session_id ORDER BY runs.started_at),
      CASE WHEN state = 'recording' THEN replay_from_t END,
      runs.ended_at + 200000
    ) AS next_t
    FROM runs JOIN run_samples ON run_id = runs.id JOIN sessions ON sessions.id = session_id
    WHERE NOT deleted
  )
)
WINDOW by_start AS (PARTITION BY session_id ORDER BY started_at);
--> statement-breakpoint
UPDATE sessions SET derived_until_t = last_run_ended_at, kept_until_t = max(
  coalesce((SELECT max(last_t) + 1 FROM recording_parts WHERE session_id = sessions.id), 0),
  CASE WHEN state = 'recording' THEN max(resumed_at, last_run_ended_at + 1, replay_from_t - 60000) ELSE active_at END
);
--> statement-breakpoint
-- Of a descent that missed a rule, only the times were kept.
INSERT OR IGNORE INTO segments (session_id, day_key, kind, started_at, ended_at, vertical_m, distance_m, is_descent, outline)
SELECT sessions.id, day_key, CASE value ->> 'reason' WHEN 'ride' THEN 'lift' ELSE 'practice' END,
  value ->> 'startedAt', value ->> 'endedAt', 0, 0, true, '[]'
FROM sessions, json_each(missed_descents);
