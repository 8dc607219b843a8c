-- full_name, company and trade are the worker's on the day. An induction holds no contact.
CREATE TABLE inductions (
    id BLOB PRIMARY KEY NOT NULL,
    site_id BLOB NOT NULL REFERENCES sites (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    revision_number INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending_upload', 'complete', 'superseded')),
    full_name TEXT NOT NULL,
    company TEXT NOT NULL,
    trade TEXT NOT NULL,
    rules_acknowledged_at BIGINT NOT NULL,
    opened_document_ids TEXT NOT NULL CHECK (json_valid(opened_document_ids)),
    signature_media_id BLOB NOT NULL UNIQUE REFERENCES media (id),
    completed_at BIGINT NOT NULL,
    received_at BIGINT NOT NULL,
    clock_offset_ms BIGINT NOT NULL,
    is_received_late BOOLEAN NOT NULL,
    signature_strokes TEXT NOT NULL CHECK (json_valid(signature_strokes)),
    FOREIGN KEY (site_id, revision_number) REFERENCES site_revisions (site_id, number)
);
CREATE INDEX inductions_by_site ON inductions (site_id, completed_at);
CREATE INDEX inductions_by_user ON inductions (user_id, site_id);

-- Append-only. licence_type is NULL for the safety card; induction_id is NULL for a card sent later.
CREATE TABLE submitted_cards (
    id BLOB PRIMARY KEY NOT NULL,
    membership_id BLOB NOT NULL REFERENCES memberships (id),
    induction_id BLOB REFERENCES inductions (id) ON DELETE CASCADE,
    licence_type TEXT,
    number TEXT NOT NULL,
    -- An ISO date, or NULL for a card that does not expire.
    expiry_date TEXT,
    photo_media_id BLOB NOT NULL UNIQUE REFERENCES media (id),
    submitted_at BIGINT NOT NULL
);
CREATE INDEX submitted_cards_by_membership ON submitted_cards (membership_id, submitted_at);
CREATE INDEX submitted_cards_by_induction ON submitted_cards (induction_id);

CREATE TABLE saved_cards (
    id BLOB PRIMARY KEY NOT NULL,
    user_id BLOB NOT NULL REFERENCES users (id),
    licence_type TEXT,
    number TEXT NOT NULL,
    expiry_date TEXT,
    photo_media_id BLOB NOT NULL UNIQUE REFERENCES media (id),
    updated_at BIGINT NOT NULL
);
CREATE UNIQUE INDEX saved_cards_by_user_and_type ON saved_cards (user_id, lower(coalesce(licence_type, '')));

-- After an induction: one document version opened or, with no version, a revision's notices read.
CREATE TABLE acknowledgements (
    id BLOB PRIMARY KEY NOT NULL,
    induction_id BLOB NOT NULL REFERENCES inductions (id) ON DELETE CASCADE,
    revision_number INTEGER NOT NULL,
    document_version_id BLOB REFERENCES document_versions (id),
    acknowledged_at BIGINT NOT NULL,
    received_at BIGINT NOT NULL
);
CREATE INDEX acknowledgements_by_induction ON acknowledgements (induction_id);
CREATE INDEX acknowledgements_by_version ON acknowledgements (document_version_id);

CREATE TABLE reports (
    id BLOB PRIMARY KEY NOT NULL,
    induction_id BLOB NOT NULL UNIQUE REFERENCES inductions (id) ON DELETE CASCADE,
    site_id BLOB NOT NULL REFERENCES sites (id),
    -- The address of the latest attempt.
    to_email TEXT,
    status TEXT NOT NULL CHECK (status IN ('queued', 'sending', 'sent', 'failed')),
    attempts INTEGER NOT NULL,
    last_error TEXT,
    -- While queued, the time of the next attempt. While sending, the end of the lease.
    due_at BIGINT CHECK ((due_at IS NOT NULL) = (status IN ('queued', 'sending'))),
    created_at BIGINT NOT NULL,
    sent_at BIGINT
);
CREATE INDEX reports_by_due_time ON reports (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX reports_by_site ON reports (site_id, status);
