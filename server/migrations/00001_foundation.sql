-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- The template of every synced table: CREATE TABLE x (LIKE record_columns INCLUDING ALL, ...).
-- It mirrors record.Base and never holds a row. Ids come from the app, so they are unique only
-- within a tenant.
CREATE TABLE record_columns (
    tenant_id uuid NOT NULL,
    id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    -- The API has milliseconds. A finer value would never equal a conflict token or pass a cursor.
    updated_at timestamptz(3) NOT NULL,
    sync_timestamp timestamptz(3) NOT NULL,
    deleted_at timestamptz,
    created_by uuid,
    updated_by uuid,
    is_deleted_with_parent boolean NOT NULL DEFAULT false,
    PRIMARY KEY (tenant_id, id)
);
CREATE INDEX ON record_columns (tenant_id, sync_timestamp, id);

-- +goose Down
DROP TABLE record_columns;
