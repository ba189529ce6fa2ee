-- +goose Up
-- from_id and to_id name a contact or an organization, so they have no foreign key.
CREATE TABLE connections (
    LIKE record_columns INCLUDING ALL,
    from_type text NOT NULL CHECK (from_type IN ('org', 'contact')),
    from_id uuid NOT NULL,
    to_type text NOT NULL CHECK (to_type IN ('org', 'contact')),
    to_id uuid NOT NULL,
    kind text NOT NULL,
    note text NOT NULL DEFAULT ''
);
CREATE INDEX connections_from_index ON connections (tenant_id, from_id);
CREATE INDEX connections_to_index ON connections (tenant_id, to_id);

ALTER TABLE contacts ADD COLUMN has_manual_pin boolean NOT NULL DEFAULT false;
ALTER TABLE organizations ADD COLUMN has_manual_pin boolean NOT NULL DEFAULT false;
CREATE INDEX contacts_unlocated_index ON contacts (tenant_id, id)
    WHERE lat IS NULL AND (city <> '' OR postcode <> '');
CREATE INDEX organizations_unlocated_index ON organizations (tenant_id, id)
    WHERE lat IS NULL AND (city <> '' OR postcode <> '');

-- +goose Down
DROP INDEX contacts_unlocated_index, organizations_unlocated_index;
ALTER TABLE contacts DROP COLUMN has_manual_pin;
ALTER TABLE organizations DROP COLUMN has_manual_pin;
DROP TABLE connections;
