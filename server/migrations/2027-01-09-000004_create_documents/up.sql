-- A deleted document keeps its row, and keeps its versions if it is evidence.
CREATE TABLE documents (
    id BLOB PRIMARY KEY NOT NULL,
    site_id BLOB NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    category TEXT NOT NULL CHECK (category IN ('plan', 'spec', 'safety')),
    required BOOLEAN NOT NULL CHECK (NOT required OR category = 'safety'),
    current_version_number INTEGER NOT NULL,
    edit_version INTEGER NOT NULL,
    updated_at BIGINT NOT NULL,
    deleted_at BIGINT,
    -- Whether it is, or ever was, a safety document, so that a site revision names it.
    is_evidence BOOLEAN NOT NULL CHECK (is_evidence OR category != 'safety')
);
CREATE INDEX documents_by_site ON documents (site_id, category);

CREATE TABLE document_versions (
    id BLOB PRIMARY KEY NOT NULL,
    document_id BLOB NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    media_id BLOB NOT NULL UNIQUE REFERENCES media (id),
    revision_label TEXT,
    note TEXT,
    uploader_name TEXT NOT NULL,
    created_at BIGINT NOT NULL,
    -- A media id. With a second foreign key to media, Diesel would not infer the tables' join.
    thumbnail_media_id BLOB UNIQUE,
    is_thumbnail_pending BOOLEAN NOT NULL,
    UNIQUE (document_id, number)
);
CREATE INDEX document_versions_by_pending_thumbnail ON document_versions (created_at) WHERE is_thumbnail_pending;

CREATE TABLE document_views (
    version_id BLOB NOT NULL REFERENCES document_versions (id) ON DELETE CASCADE,
    user_id BLOB NOT NULL REFERENCES users (id),
    opened_at BIGINT NOT NULL,
    PRIMARY KEY (version_id, user_id)
);
CREATE INDEX document_views_by_user ON document_views (user_id);
