-- +goose Up
ALTER TABLE workspaces ADD COLUMN feeds_enabled boolean NOT NULL DEFAULT false;

CREATE INDEX contacts_linkedin_index ON contacts (tenant_id, (social_urls ->> 'linkedin'))
    WHERE social_urls ->> 'linkedin' IS NOT NULL;

CREATE TABLE acquaintances (
    LIKE record_columns INCLUDING ALL,
    contact_id uuid NOT NULL,
    user_id uuid NOT NULL,
    since date,
    source text NOT NULL,
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX acquaintances_contact_index ON acquaintances (tenant_id, contact_id);

CREATE TABLE job_suggestions (
    LIKE record_columns INCLUDING ALL,
    contact_id uuid NOT NULL,
    company text NOT NULL,
    position text NOT NULL,
    organization_id uuid,
    status text NOT NULL,
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id),
    FOREIGN KEY (tenant_id, organization_id) REFERENCES organizations (tenant_id, id)
);
CREATE INDEX job_suggestions_contact_index ON job_suggestions (tenant_id, contact_id);

CREATE TABLE feeds (
    LIKE record_columns INCLUDING ALL,
    contact_id uuid,
    organization_id uuid,
    url text NOT NULL,
    network text NOT NULL,
    title text NOT NULL,
    status text NOT NULL,
    status_message text NOT NULL,
    failing_since timestamptz,
    CHECK ((contact_id IS NULL) <> (organization_id IS NULL)),
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id),
    FOREIGN KEY (tenant_id, organization_id) REFERENCES organizations (tenant_id, id)
);
CREATE INDEX feeds_contact_index ON feeds (tenant_id, contact_id) WHERE contact_id IS NOT NULL;
CREATE INDEX feeds_organization_index ON feeds (tenant_id, organization_id) WHERE organization_id IS NOT NULL;

-- Apart from feeds, so that a fetch that finds nothing new gives the phones nothing to pull.
-- next_fetch_at is null for a dead feed.
CREATE TABLE feed_schedules (
    tenant_id uuid NOT NULL,
    feed_id uuid NOT NULL,
    feed_url text NOT NULL DEFAULT '',
    etag text NOT NULL DEFAULT '',
    last_modified text NOT NULL DEFAULT '',
    failure_count integer NOT NULL DEFAULT 0,
    fetched_at timestamptz,
    next_fetch_at timestamptz,
    PRIMARY KEY (tenant_id, feed_id),
    FOREIGN KEY (tenant_id, feed_id) REFERENCES feeds (tenant_id, id) ON DELETE CASCADE
);
CREATE INDEX feed_schedules_due_index ON feed_schedules (next_fetch_at);

CREATE TABLE posts (
    LIKE record_columns INCLUDING ALL,
    feed_id uuid NOT NULL,
    item_key text NOT NULL,
    title text NOT NULL,
    text text NOT NULL,
    url text NOT NULL,
    published_at timestamptz NOT NULL,
    UNIQUE (tenant_id, feed_id, item_key),
    FOREIGN KEY (tenant_id, feed_id) REFERENCES feeds (tenant_id, id) ON DELETE CASCADE
);

-- +goose Down
DROP TABLE posts, feed_schedules, feeds, job_suggestions, acquaintances;
DROP INDEX contacts_linkedin_index;
ALTER TABLE workspaces DROP COLUMN feeds_enabled;
