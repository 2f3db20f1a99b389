-- Has a row from a deletion of personal data until the next VACUUM.
CREATE TABLE pending_compaction (
    id INTEGER PRIMARY KEY CHECK (id = 1)
) STRICT;

CREATE TRIGGER compact_after_user_deletion AFTER DELETE ON users
BEGIN
    INSERT INTO pending_compaction VALUES (1) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER compact_after_event_deletion AFTER DELETE ON events
BEGIN
    INSERT INTO pending_compaction VALUES (1) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER compact_after_response_erasure AFTER DELETE ON responses WHEN OLD.status = 'void'
BEGIN
    INSERT INTO pending_compaction VALUES (1) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER compact_after_roster_entry_deletion AFTER DELETE ON roster_entries
BEGIN
    INSERT INTO pending_compaction VALUES (1) ON CONFLICT DO NOTHING;
END;

-- Media are erased after their event or response, so possibly after the VACUUM that it caused.
CREATE TRIGGER compact_after_media_erasure AFTER DELETE ON media
BEGIN
    INSERT INTO pending_compaction VALUES (1) ON CONFLICT DO NOTHING;
END;
