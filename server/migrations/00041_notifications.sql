-- +goose Up
CREATE TABLE notifications (
    LIKE record_columns INCLUDING ALL,
    user_id      uuid NOT NULL,
    kind         text NOT NULL,
    title        text NOT NULL,
    body         text NOT NULL,
    ref_type     text NOT NULL,
    ref_id       uuid,
    record_count integer NOT NULL,
    read_at      timestamptz,
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX ON notifications (tenant_id, user_id, sync_timestamp, id);

-- The local date of the last digest that each user was sent.
CREATE TABLE digest_deliveries (
    tenant_id uuid NOT NULL,
    user_id   uuid NOT NULL,
    sent_on   date NOT NULL,
    PRIMARY KEY (tenant_id, user_id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);

-- +goose Down
DROP TABLE digest_deliveries, notifications;
