CREATE TABLE events (
    id BLOB PRIMARY KEY NOT NULL,
    owner_id BLOB NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status TEXT NOT NULL CHECK (status IN ('draft', 'open', 'closed')),
    code TEXT UNIQUE,
    revision INTEGER NOT NULL,
    terms_version INTEGER NOT NULL,
    -- Counts of valid responses, maintained by the triggers on `responses`.
    response_count INTEGER NOT NULL DEFAULT 0,
    authorized_count INTEGER NOT NULL DEFAULT 0,
    participant_count INTEGER NOT NULL DEFAULT 0,
    kind TEXT NOT NULL CHECK (kind IN ('permission', 'waiver')),
    title TEXT NOT NULL,
    date TEXT,
    start_time TEXT,
    end_time TEXT,
    time_zone TEXT NOT NULL,
    location TEXT NOT NULL,
    expected_count INTEGER,
    deadline TEXT,
    invite_image_key TEXT UNIQUE REFERENCES media (key),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    -- JSON arrays.
    transport_options TEXT NOT NULL,
    classes TEXT NOT NULL,
    questions TEXT NOT NULL,
    description TEXT NOT NULL,
    CHECK ((status = 'draft') = (code IS NULL))
) STRICT;

CREATE INDEX events_by_owner ON events (owner_id);

-- Immutable copies of what signers agree to. Publishing stores version 1.
CREATE TABLE terms_versions (
    event_id BLOB NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    version INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('permission', 'waiver')),
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    start_time TEXT NOT NULL,
    end_time TEXT,
    time_zone TEXT NOT NULL,
    location TEXT NOT NULL,
    created_at TEXT NOT NULL,
    transport_options TEXT NOT NULL,
    questions TEXT NOT NULL,
    description TEXT NOT NULL,
    PRIMARY KEY (event_id, version)
) STRICT;

-- A row is unattached while `expires_at` is set. It is deleted, and awaits
-- erasure, when both `event_id` and `uploader_id` are NULL.
CREATE TABLE media (
    id INTEGER PRIMARY KEY,
    key TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('invitation', 'signature')),
    event_id BLOB REFERENCES events (id) ON DELETE SET NULL,
    -- Set only on an unattached invitation.
    uploader_id BLOB REFERENCES users (id) ON DELETE SET NULL,
    -- Set only while unattached, for the upload quotas.
    client_address TEXT,
    expires_at TEXT,
    byte_count INTEGER NOT NULL,
    -- Hex SHA-256 of `media_contents.content`.
    content_hash TEXT NOT NULL
) STRICT;

CREATE INDEX media_by_event ON media (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX media_by_uploader ON media (uploader_id) WHERE uploader_id IS NOT NULL;
CREATE INDEX unattached_media ON media (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX deleted_media ON media (id) WHERE event_id IS NULL AND uploader_id IS NULL;

-- Separate from `media`, so that attaching or deleting never rewrites a blob.
CREATE TABLE media_contents (
    media_id INTEGER PRIMARY KEY REFERENCES media (id) ON DELETE CASCADE,
    -- The small version of an invitation, for link previews.
    preview BLOB,
    content BLOB NOT NULL
) STRICT;

CREATE TABLE responses (
    -- Order of arrival.
    sequence INTEGER PRIMARY KEY,
    id BLOB NOT NULL UNIQUE,
    event_id BLOB NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    terms_version INTEGER NOT NULL,
    -- Shared by the responses for one child. Merging and splitting update it.
    participant_id BLOB NOT NULL,
    -- Normalized participant name and class: `text::build_participant_key`.
    participant_key TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'valid' CHECK (status IN ('valid', 'void')),
    void_reason TEXT,
    -- Voided by the guardian's own correction.
    is_replaced INTEGER NOT NULL DEFAULT 0,
    source TEXT NOT NULL CHECK (source IN ('app', 'web', 'paper')),
    guardian_name TEXT NOT NULL,
    guardian_phone TEXT,
    participant_name TEXT NOT NULL,
    class_name TEXT,
    transport TEXT,
    authorized INTEGER NOT NULL,
    adult_confirmed INTEGER NOT NULL,
    signature_key TEXT UNIQUE REFERENCES media (key),
    signed_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    receipt_no TEXT NOT NULL,
    receipt_token TEXT UNIQUE,
    -- Hex SHA-256 of the request's fields, which tells a replay from a reused id.
    request_hash TEXT NOT NULL,
    -- Hex SHA-256 of the content, the terms version and the signature.
    content_hash TEXT NOT NULL,
    client_address TEXT NOT NULL,
    user_agent TEXT,
    -- JSON object: question id to answer.
    answers TEXT NOT NULL,
    FOREIGN KEY (event_id, terms_version) REFERENCES terms_versions (event_id, version),
    CHECK (
        source = 'paper'
        OR (signature_key IS NOT NULL AND guardian_phone IS NOT NULL AND receipt_token IS NOT NULL)
    )
) STRICT;

CREATE INDEX responses_by_event ON responses (event_id);
CREATE INDEX responses_by_participant_key ON responses (event_id, participant_key, guardian_phone);
CREATE INDEX responses_by_participant ON responses (participant_id, status);
CREATE INDEX replaced_responses ON responses (event_id) WHERE is_replaced;

-- The triggers keep the event's counts current, whichever statement changes a
-- response. A valid response is deleted only together with its event.

CREATE TRIGGER count_inserted_response AFTER INSERT ON responses
BEGIN
    UPDATE events SET
        response_count = response_count + 1,
        authorized_count = authorized_count + NEW.authorized,
        participant_count = participant_count + NOT EXISTS (
            SELECT 1 FROM responses
            WHERE participant_id = NEW.participant_id AND status = 'valid' AND sequence <> NEW.sequence
        )
    WHERE id = NEW.event_id;
END;

CREATE TRIGGER count_voided_response AFTER UPDATE OF status ON responses
WHEN OLD.status = 'valid' AND NEW.status = 'void'
BEGIN
    UPDATE events SET
        response_count = response_count - 1,
        authorized_count = authorized_count - NEW.authorized,
        participant_count = participant_count - NOT EXISTS (
            SELECT 1 FROM responses WHERE participant_id = NEW.participant_id AND status = 'valid'
        )
    WHERE id = NEW.event_id;
END;

CREATE TRIGGER count_reassigned_response AFTER UPDATE OF participant_id ON responses
WHEN NEW.status = 'valid' AND OLD.participant_id <> NEW.participant_id
BEGIN
    UPDATE events SET participant_count = participant_count
        + (NOT EXISTS (
            SELECT 1 FROM responses
            WHERE participant_id = NEW.participant_id AND status = 'valid' AND sequence <> NEW.sequence
        ))
        - (NOT EXISTS (
            SELECT 1 FROM responses WHERE participant_id = OLD.participant_id AND status = 'valid'
        ))
    WHERE id = NEW.event_id;
END;
