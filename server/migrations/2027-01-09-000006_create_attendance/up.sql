-- full_name, company, trade and induction_state are those of the day. A visitor has no user_id.
CREATE TABLE attendance (
    id BLOB PRIMARY KEY NOT NULL,
    site_id BLOB NOT NULL REFERENCES sites (id),
    user_id BLOB REFERENCES users (id),
    full_name TEXT NOT NULL,
    company TEXT NOT NULL,
    trade TEXT NOT NULL,
    visitor_mobile TEXT,
    induction_state TEXT NOT NULL CHECK (induction_state IN ('not_inducted', 'pending_upload', 'inducted')),
    reason TEXT NOT NULL CHECK (length(reason) BETWEEN 1 AND 200),
    status TEXT NOT NULL CHECK (status IN ('on_site', 'signed_off', 'auto_closed')),
    -- Device times: these are shown and totalled.
    arrived_at BIGINT NOT NULL,
    departed_at BIGINT CHECK (departed_at - arrived_at BETWEEN 0 AND 48 * 3600000),
    -- arrived_at on the server's clock. Time limits and ordering use it.
    effective_arrived_at BIGINT NOT NULL,
    received_at BIGINT NOT NULL,
    -- The largest error of a device clock that supplied arrived_at or departed_at.
    clock_offset_ms BIGINT NOT NULL,
    is_received_late BOOLEAN NOT NULL,
    -- A manager's name, or NULL when the worker did it.
    signed_in_by TEXT,
    signed_off_by TEXT,
    corrected_at BIGINT,
    voided_at BIGINT,
    reminder_count INTEGER NOT NULL,
    last_reminder_at BIGINT,
    CHECK ((departed_at IS NOT NULL) = (status = 'signed_off'))
);
CREATE UNIQUE INDEX open_attendance_by_user ON attendance (user_id) WHERE status = 'on_site' AND voided_at IS NULL;
-- With site_id alone, SQLite prefers attendance_by_site and the board reads the site's whole history.
CREATE INDEX open_attendance_by_site ON attendance (site_id, status, voided_at) WHERE status = 'on_site' AND voided_at IS NULL;
CREATE INDEX attendance_by_site ON attendance (site_id, arrived_at);
CREATE INDEX attendance_by_visitor_mobile ON attendance (visitor_mobile) WHERE visitor_mobile IS NOT NULL;
CREATE INDEX attendance_by_user ON attendance (user_id, arrived_at);

-- The id of an event from the outbox is the client's, which makes a replay detectable.
CREATE TABLE attendance_events (
    id BLOB PRIMARY KEY NOT NULL,
    attendance_id BLOB NOT NULL REFERENCES attendance (id) ON DELETE CASCADE,
    sequence_number INTEGER NOT NULL,
    kind TEXT NOT NULL,
    -- NULL when the server acted by itself.
    actor_id BLOB REFERENCES users (id),
    actor_name TEXT,
    old_value TEXT CHECK (old_value IS NULL OR json_valid(old_value)),
    new_value TEXT CHECK (new_value IS NULL OR json_valid(new_value)),
    note TEXT,
    occurred_at BIGINT NOT NULL,
    received_at BIGINT NOT NULL,
    clock_offset_ms BIGINT NOT NULL,
    UNIQUE (attendance_id, sequence_number)
);
CREATE TRIGGER attendance_events_are_immutable BEFORE UPDATE ON attendance_events
BEGIN
    SELECT RAISE(ABORT, 'attendance_events rows are immutable');
END;

CREATE TABLE sms_requests (
    id BLOB PRIMARY KEY NOT NULL,
    attendance_id BLOB NOT NULL REFERENCES attendance (id) ON DELETE CASCADE,
    -- NULL once the recipient's account has been deleted.
    to_mobile TEXT,
    status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
    sent_by BLOB NOT NULL REFERENCES users (id),
    created_at BIGINT NOT NULL
);
CREATE INDEX sms_requests_by_attendance ON sms_requests (attendance_id);
