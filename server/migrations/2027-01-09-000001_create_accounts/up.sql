-- In every table, an id is a 16-byte UUID and a *_at column is UTC milliseconds since the epoch.

-- full_name is empty until Profile setup is saved.
CREATE TABLE users (
    id BLOB PRIMARY KEY NOT NULL,
    full_name TEXT NOT NULL,
    company TEXT NOT NULL,
    trade TEXT NOT NULL,
    mobile TEXT,
    is_mobile_verified BOOLEAN NOT NULL CHECK (NOT is_mobile_verified OR mobile IS NOT NULL),
    email TEXT,
    is_email_verified BOOLEAN NOT NULL CHECK (NOT is_email_verified OR email IS NOT NULL),
    created_at BIGINT NOT NULL,
    deleted_at BIGINT
);
CREATE UNIQUE INDEX users_by_verified_mobile ON users (mobile, is_mobile_verified) WHERE is_mobile_verified;
CREATE UNIQUE INDEX users_by_verified_email ON users (email, is_email_verified) WHERE is_email_verified;

CREATE TABLE one_time_codes (
    id BLOB PRIMARY KEY NOT NULL,
    contact TEXT NOT NULL,
    code_hash TEXT NOT NULL,
    attempt_count INTEGER NOT NULL,
    created_at BIGINT NOT NULL
);
CREATE INDEX one_time_codes_by_contact ON one_time_codes (contact, created_at);

-- One row for each log-in. Deleting it revokes its access and refresh tokens.
CREATE TABLE token_families (
    id BLOB PRIMARY KEY NOT NULL,
    user_id BLOB NOT NULL REFERENCES users (id),
    last_used_at BIGINT NOT NULL
);
CREATE INDEX token_families_by_user ON token_families (user_id);

CREATE TABLE refresh_tokens (
    token_hash BLOB PRIMARY KEY NOT NULL,
    family_id BLOB NOT NULL REFERENCES token_families (id) ON DELETE CASCADE,
    is_used BOOLEAN NOT NULL
);
CREATE INDEX refresh_tokens_by_family ON refresh_tokens (family_id);

-- key_hash covers the limit's name and its subject, so this table holds no readable contact.
CREATE TABLE rate_limit_events (
    id BLOB PRIMARY KEY NOT NULL,
    key_hash BLOB NOT NULL,
    expires_at BIGINT NOT NULL
);
CREATE INDEX rate_limit_events_by_key ON rate_limit_events (key_hash, expires_at);
