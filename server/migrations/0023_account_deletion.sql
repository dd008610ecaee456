-- The accounts that wait for their purge.
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE INDEX ON blocks (blocker_id, created_at, blocked_id);
