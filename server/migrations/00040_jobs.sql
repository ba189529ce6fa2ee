-- +goose Up

-- user_id is null for a job that the server started by itself.
CREATE TABLE jobs (
    id               uuid PRIMARY KEY,
    tenant_id        uuid NOT NULL REFERENCES tenants (id),
    user_id          uuid,
    kind             text NOT NULL,
    title            text NOT NULL,
    payload          jsonb NOT NULL,
    ref_type         text NOT NULL,
    ref_id           uuid,
    is_silent        boolean NOT NULL,
    status           text NOT NULL CHECK (status IN ('pending', 'running', 'done', 'failed')),
    completed_count  integer NOT NULL,
    total_count      integer NOT NULL,
    result           jsonb NOT NULL,
    message          text NOT NULL,
    file_path        text NOT NULL,
    file_name        text NOT NULL,
    file_mime_type   text NOT NULL,
    file_size_bytes  bigint NOT NULL,
    attempt_count    integer NOT NULL,
    run_at           timestamptz NOT NULL,
    -- Identifies the one worker that may write to a running job.
    lease_id         uuid,
    lease_expires_at timestamptz,
    created_at       timestamptz NOT NULL,
    finished_at      timestamptz,
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX ON jobs (run_at) WHERE finished_at IS NULL;
CREATE INDEX ON jobs (finished_at) WHERE finished_at IS NOT NULL;

-- The instance that moves next_run_at runs that occurrence of the task.
CREATE TABLE recurring_tasks (
    name        text NOT NULL,
    schedule    text NOT NULL,
    next_run_at timestamptz NOT NULL,
    PRIMARY KEY (name, schedule)
);

-- +goose Down
DROP TABLE recurring_tasks;
DROP TABLE jobs;
