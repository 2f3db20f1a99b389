-- Stored, so that looking up an event does not count its entries.
ALTER TABLE events ADD COLUMN roster_count INTEGER NOT NULL DEFAULT 0;

CREATE TABLE roster_entries (
    id BLOB PRIMARY KEY NOT NULL,
    event_id BLOB NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    participant_name TEXT NOT NULL,
    class_name TEXT
) STRICT;

CREATE INDEX roster_entries_by_event ON roster_entries (event_id);

-- The organizer's decisions. Exact matches are computed on reading and have no row.
CREATE TABLE roster_links (
    participant_id BLOB PRIMARY KEY NOT NULL,
    event_id BLOB NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    -- NULL when the organizer unlinked the participant, which also stops exact matching.
    roster_entry_id BLOB UNIQUE REFERENCES roster_entries (id) ON DELETE CASCADE,
    -- The key of a response spelled like the entry. Such a response joins `participant_id`.
    participant_key TEXT,
    CHECK ((roster_entry_id IS NULL) = (participant_key IS NULL))
) STRICT;

CREATE INDEX roster_links_by_key ON roster_links (event_id, participant_key);

-- The response that the organizer selected to resolve a participant's conflict.
CREATE TABLE response_selections (
    participant_id BLOB PRIMARY KEY NOT NULL,
    event_id BLOB NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    response_id BLOB NOT NULL UNIQUE REFERENCES responses (id) ON DELETE CASCADE
) STRICT;

CREATE INDEX response_selections_by_event ON response_selections (event_id);

-- A selection lapses when the participant gains a response that the organizer has not compared,
-- and when the selected response leaves the participant.

CREATE TRIGGER lapse_selection_on_insert AFTER INSERT ON responses
BEGIN
    DELETE FROM response_selections WHERE participant_id = NEW.participant_id;
END;

CREATE TRIGGER lapse_selection_on_reassignment AFTER UPDATE OF participant_id ON responses
WHEN NEW.status = 'valid' AND OLD.participant_id <> NEW.participant_id
BEGIN
    DELETE FROM response_selections
    WHERE participant_id = NEW.participant_id OR response_id = NEW.id;
END;
