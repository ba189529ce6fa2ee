-- +goose Up
CREATE TABLE imports (
    tenant_id       uuid NOT NULL,
    id              uuid NOT NULL,
    user_id         uuid NOT NULL,
    entity          text NOT NULL CHECK (entity IN ('org', 'contact', 'sale')),
    file_name       text NOT NULL,
    -- Empty once the uploaded file has expired.
    file_path       text NOT NULL,
    mapping         jsonb NOT NULL,
    options         jsonb NOT NULL,
    status          text NOT NULL CHECK (status IN ('pending', 'running', 'done', 'failed')),
    message         text NOT NULL,
    row_count       integer NOT NULL,
    -- Committed with each batch, so that a repeated job continues after the last one.
    processed_count integer NOT NULL,
    created_count   integer NOT NULL,
    updated_count   integer NOT NULL,
    skipped_count   integer NOT NULL,
    errors          jsonb NOT NULL,
    warnings        jsonb NOT NULL,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);

-- A link's token is its id with a keyed hash of it, so no secret is stored. query_id is null for
-- the user's calendar feed.
CREATE TABLE live_links (
    id           uuid PRIMARY KEY,
    tenant_id    uuid NOT NULL,
    user_id      uuid NOT NULL,
    query_id     uuid,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz,
    UNIQUE NULLS NOT DISTINCT (tenant_id, user_id, query_id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, query_id) REFERENCES queries (tenant_id, id) ON DELETE CASCADE
);

CREATE TABLE meeting_invitations (
    tenant_id    uuid NOT NULL,
    activity_id  uuid NOT NULL,
    organizer_id uuid NOT NULL,
    location     text NOT NULL,
    message      text NOT NULL,
    is_cancelled boolean NOT NULL,
    -- The iCalendar SEQUENCE of the next mailing.
    sequence     integer NOT NULL,
    recipients   jsonb NOT NULL,
    PRIMARY KEY (tenant_id, activity_id),
    FOREIGN KEY (tenant_id, activity_id) REFERENCES activities (tenant_id, id) ON DELETE CASCADE,
    FOREIGN KEY (tenant_id, organizer_id) REFERENCES users (tenant_id, id)
);

-- +goose Down
DROP TABLE meeting_invitations, live_links, imports;
