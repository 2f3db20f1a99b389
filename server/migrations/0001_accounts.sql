-- Ids are 16-byte UUIDs. Instants are RFC 3339 text in UTC, which sorts chronologically.

CREATE TABLE users (
    id BLOB PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    created_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
    id BLOB PRIMARY KEY,
    user_id BLOB NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_user ON sessions (user_id);

-- Every *_hash column is an HMAC-SHA-256 keyed by SESSION_SECRET. A row outlives its code,
-- because the request limits count rows.
CREATE TABLE sign_in_codes (
    id INTEGER PRIMARY KEY,
    email_hash BLOB NOT NULL,
    address_hash BLOB NOT NULL,
    code_hash BLOB NOT NULL,
    remaining_guess_count INTEGER NOT NULL,
    created_at TEXT NOT NULL
) STRICT;

CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email_hash, id);

-- Wrong guesses from client addresses that have never signed in to the e-mail address.
CREATE TABLE wrong_guesses (
    email_hash BLOB NOT NULL,
    created_at TEXT NOT NULL
) STRICT;

CREATE INDEX wrong_guesses_by_email ON wrong_guesses (email_hash, created_at);

-- Client addresses from which a user has signed in.
CREATE TABLE known_addresses (
    user_id BLOB NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    address_hash BLOB NOT NULL,
    PRIMARY KEY (user_id, address_hash)
) STRICT, WITHOUT ROWID;

CREATE TABLE oauth_identities (
    provider_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    user_id BLOB NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    PRIMARY KEY (provider_id, subject)
) STRICT, WITHOUT ROWID;

CREATE INDEX oauth_identities_by_user ON oauth_identities (user_id);

-- Single-use codes that carry a finished social login from the browser back to the app.
CREATE TABLE oauth_exchange_codes (
    code_hash BLOB PRIMARY KEY,
    user_id BLOB NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    code_challenge TEXT NOT NULL,
    expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
