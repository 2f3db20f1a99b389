-- An event whose `owner_id` is NULL is deleted, and awaits erasure with its rows. The column is
-- replaced, because SQLite cannot change a foreign key's action.
ALTER TABLE events RENAME COLUMN owner_id TO required_owner_id;
ALTER TABLE events ADD COLUMN owner_id BLOB REFERENCES users (id) ON DELETE SET NULL;
UPDATE events SET owner_id = required_owner_id;
DROP INDEX events_by_owner;
ALTER TABLE events DROP COLUMN required_owner_id;
CREATE INDEX events_by_owner ON events (owner_id);

CREATE TRIGGER unpublish_deleted_event AFTER UPDATE OF owner_id ON events
WHEN NEW.owner_id IS NULL
BEGIN
    UPDATE events SET status = 'draft', code = NULL WHERE id = NEW.id;
END;
