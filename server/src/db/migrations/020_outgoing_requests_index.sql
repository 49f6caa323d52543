-- Without created_at here, a member's list also read the expiry index, which holds every open request.
CREATE INDEX ON connection_requests (from_id, created_at, id) WHERE is_open;
DROP INDEX connection_requests_from_id_idx;
