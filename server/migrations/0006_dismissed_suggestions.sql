-- A roster entry that, according to the organizer, is not this participant.
CREATE TABLE dismissed_suggestions (
    roster_entry_id BLOB NOT NULL REFERENCES roster_entries (id) ON DELETE CASCADE,
    participant_id BLOB NOT NULL,
    event_id BLOB NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    PRIMARY KEY (roster_entry_id, participant_id)
) STRICT;

CREATE INDEX dismissed_suggestions_by_event ON dismissed_suggestions (event_id, participant_id);
