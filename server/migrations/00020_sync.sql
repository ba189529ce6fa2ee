-- +goose Up

-- A tenant's first transaction inserts its clock before its row in tenants.
CREATE TABLE tenant_clocks (
    tenant_id uuid PRIMARY KEY REFERENCES tenants (id) DEFERRABLE INITIALLY DEFERRED,
    last_timestamp timestamptz NOT NULL DEFAULT 'epoch',
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
) WITH (fillfactor = 50);

CREATE TABLE idempotency_keys (
    tenant_id uuid NOT NULL,
    user_id uuid NOT NULL,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    response json NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, user_id, key),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX ON idempotency_keys USING brin (created_at);

-- fields is {"lastName": {"old": "Berg", "new": "de Berg"}} for an update, and empty otherwise.
-- changed_by is null for a change that the server made by itself.
CREATE TABLE record_changes (
    id bigint GENERATED ALWAYS AS IDENTITY,
    tenant_id uuid NOT NULL,
    entity text NOT NULL,
    record_id uuid NOT NULL,
    action text NOT NULL,
    changed_by uuid,
    changed_at timestamptz NOT NULL,
    fields jsonb NOT NULL DEFAULT '{}',
    PRIMARY KEY (tenant_id, record_id, id)
);

-- +goose Down
DROP TABLE record_changes, idempotency_keys, tenant_clocks;
