-- owner_kind names the record that uses the file, which decides who may read it.
-- A row with no stored_at is reserved: its owner exists and its file has not arrived.
CREATE TABLE media (
    id BLOB PRIMARY KEY NOT NULL,
    uploader_id BLOB NOT NULL REFERENCES users (id),
    owner_kind TEXT NOT NULL CHECK (owner_kind IN ('unattached', 'saved_card', 'evidence', 'document')),
    site_id BLOB REFERENCES sites (id) CHECK ((site_id IS NOT NULL) = (owner_kind IN ('evidence', 'document'))),
    mime_type TEXT CHECK (mime_type IN ('application/pdf', 'image/jpeg', 'image/png')),
    size_bytes BIGINT NOT NULL,
    page_count INTEGER NOT NULL,
    created_at BIGINT NOT NULL,
    stored_at BIGINT CHECK ((stored_at IS NULL) = (mime_type IS NULL))
);
CREATE INDEX media_by_uploader ON media (uploader_id, stored_at);
CREATE INDEX media_by_owner_kind ON media (owner_kind, created_at);
CREATE INDEX media_by_site ON media (site_id);
