-- +goose Up
-- Who erased a person, and when. Erased rows leave no tombstone, so record_ids, which holds their
-- ids by entity name, tells the phones what to remove.
CREATE TABLE erasures (
    LIKE record_columns INCLUDING ALL,
    contact_ids jsonb NOT NULL,
    record_ids jsonb NOT NULL,
    has_opt_out boolean NOT NULL,
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);

-- Keyed hashes of what an erasure must recognize later: an address that had opted out, and the
-- fingerprint of an erased mail.
CREATE TABLE erased_hashes (
    tenant_id uuid NOT NULL REFERENCES tenants (id),
    kind text NOT NULL CHECK (kind IN ('opt_out', 'mail')),
    hash text NOT NULL,
    PRIMARY KEY (tenant_id, kind, hash)
);

-- Files whose rows are gone. A row is removed once its file has been deleted.
CREATE TABLE file_deletions (
    storage_path text PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants (id)
);

-- The lease of an attempt that may have read a person who has been erased since.
ALTER TABLE jobs ADD COLUMN stale_lease_id uuid;

-- Null once the response has been discarded because it held an erased person.
ALTER TABLE idempotency_keys ALTER COLUMN response DROP NOT NULL;

-- +goose Down
DELETE FROM idempotency_keys WHERE response IS NULL;
ALTER TABLE idempotency_keys ALTER COLUMN response SET NOT NULL;
ALTER TABLE jobs DROP COLUMN stale_lease_id;
DROP TABLE file_deletions, erased_hashes, erasures;
