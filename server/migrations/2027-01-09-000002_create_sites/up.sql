-- Every code ever issued. A row outlives its site, so that no code is issued twice.
CREATE TABLE issued_site_codes (
    code TEXT PRIMARY KEY NOT NULL CHECK (length(code) = 6)
);

CREATE TABLE sites (
    id BLOB PRIMARY KEY NOT NULL,
    code TEXT NOT NULL UNIQUE REFERENCES issued_site_codes (code),
    owner_id BLOB NOT NULL REFERENCES users (id),
    name TEXT NOT NULL,
    address_text TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    -- NULL once the account that owned the address has been deleted.
    report_email TEXT,
    required_licence_types TEXT NOT NULL CHECK (json_valid(required_licence_types)),
    reason_presets TEXT NOT NULL CHECK (json_valid(reason_presets)),
    revision_number INTEGER NOT NULL,
    -- Counts saves in the site editor, to detect concurrent edits.
    edit_version INTEGER NOT NULL,
    created_at BIGINT NOT NULL,
    archived_at BIGINT
);
CREATE INDEX sites_by_owner ON sites (owner_id);

CREATE TABLE site_revisions (
    site_id BLOB NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    content TEXT NOT NULL CHECK (json_valid(content)),
    created_at BIGINT NOT NULL,
    PRIMARY KEY (site_id, number)
);
CREATE TRIGGER site_revisions_are_immutable BEFORE UPDATE ON site_revisions
BEGIN
    SELECT RAISE(ABORT, 'site_revisions rows are immutable');
END;

CREATE TABLE memberships (
    id BLOB PRIMARY KEY NOT NULL,
    site_id BLOB NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    user_id BLOB NOT NULL REFERENCES users (id),
    role TEXT NOT NULL CHECK (role IN ('worker', 'manager')),
    induction_state TEXT NOT NULL CHECK (induction_state IN ('not_inducted', 'pending_upload', 'inducted')),
    -- The induction that induction_state describes.
    induction_id BLOB CHECK ((induction_id IS NULL) = (induction_state = 'not_inducted')),
    joined_revision_number INTEGER NOT NULL,
    created_at BIGINT NOT NULL,
    promoted_at BIGINT CHECK ((promoted_at IS NOT NULL) = (role = 'manager')),
    blocked_at BIGINT,
    -- The member removed the site from Home. Entering the code again clears it.
    is_hidden BOOLEAN NOT NULL,
    UNIQUE (site_id, user_id)
);
CREATE INDEX memberships_by_user ON memberships (user_id);
CREATE INDEX memberships_by_site_and_role ON memberships (site_id, role);

CREATE TABLE notices (
    id BLOB PRIMARY KEY NOT NULL,
    site_id BLOB NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 1000),
    pinned BOOLEAN NOT NULL,
    position INTEGER NOT NULL,
    edit_version INTEGER NOT NULL,
    updated_at BIGINT NOT NULL
);
CREATE INDEX notices_by_site ON notices (site_id, position);
