-- A roll call is a copy of the list as its manager saw it, so it refers to no attendance record.
CREATE TABLE roll_calls (
    id BLOB PRIMARY KEY NOT NULL,
    site_id BLOB NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    taken_by_id BLOB NOT NULL REFERENCES users (id),
    taken_by_name TEXT NOT NULL,
    -- Device times: these are shown.
    started_at BIGINT NOT NULL,
    finished_at BIGINT NOT NULL CHECK (finished_at >= started_at),
    -- NULL when the phone had no saved list.
    listed_at BIGINT,
    received_at BIGINT NOT NULL,
    clock_offset_ms BIGINT NOT NULL,
    is_received_late BOOLEAN NOT NULL,
    -- Totals of people, so that a page of roll calls parses no JSON.
    safe_count INTEGER NOT NULL,
    not_seen_count INTEGER NOT NULL,
    people TEXT NOT NULL CHECK (json_array_length(people) = safe_count + not_seen_count)
);
CREATE INDEX roll_calls_by_site ON roll_calls (site_id, started_at, id);
CREATE TRIGGER roll_calls_are_immutable BEFORE UPDATE ON roll_calls
BEGIN
    SELECT RAISE(ABORT, 'roll_calls rows are immutable');
END;
