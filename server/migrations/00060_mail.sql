-- +goose Up
CREATE TABLE templates (
    LIKE record_columns INCLUDING ALL,
    kind text NOT NULL CHECK (kind IN ('email', 'letter', 'label')),
    name text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    shared boolean NOT NULL,
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);

CREATE TABLE correspondence (
    LIKE record_columns INCLUDING ALL,
    direction text NOT NULL CHECK (direction IN ('in', 'out')),
    channel text NOT NULL CHECK (channel IN ('email', 'letter')),
    kind text NOT NULL CHECK (kind IN ('personal', 'automatic', 'bounce', 'delay', 'bulk')),
    status text NOT NULL CHECK (status IN ('archived', 'review', 'dismissed')),
    source text NOT NULL,
    subject text NOT NULL,
    snippet text NOT NULL,
    from_email text NOT NULL,
    from_name text NOT NULL,
    to_emails jsonb NOT NULL,
    cc_emails jsonb NOT NULL,
    reply_to_emails jsonb NOT NULL,
    sent_at timestamptz NOT NULL,
    is_date_missing boolean NOT NULL,
    counts_as_contact boolean NOT NULL,
    user_id uuid,
    contact_id uuid,
    contact_ids jsonb NOT NULL,
    organization_id uuid,
    sale_id uuid,
    campaign_id uuid,
    document_id uuid,
    attachments jsonb NOT NULL,
    -- The documents that archiving created, which are deleted with the row.
    own_document_ids jsonb NOT NULL,
    delivery_statuses jsonb NOT NULL,
    thread_id uuid NOT NULL,
    message_id text NOT NULL,
    root_message_id text NOT NULL,
    ancestor_message_ids jsonb NOT NULL,
    fingerprint text NOT NULL,
    has_remote_images boolean NOT NULL,
    body text NOT NULL,
    html text NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    search_text text COLLATE "C" NOT NULL,
    FOREIGN KEY (tenant_id) REFERENCES tenants (id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id),
    FOREIGN KEY (tenant_id, organization_id) REFERENCES organizations (tenant_id, id)
);
-- Deleted rows are included, so that polling a mailbox again does not bring a deleted mail back.
CREATE UNIQUE INDEX correspondence_fingerprint_key ON correspondence (tenant_id, fingerprint) WHERE fingerprint <> '';
CREATE INDEX correspondence_message_index ON correspondence (tenant_id, message_id);
CREATE INDEX correspondence_root_index ON correspondence (tenant_id, root_message_id);
CREATE INDEX correspondence_sync_index ON correspondence (tenant_id, sync_timestamp, id) WHERE kind <> 'bulk';
CREATE INDEX correspondence_date_index ON correspondence (tenant_id, sort_key, id) WHERE kind <> 'bulk';
CREATE INDEX correspondence_contacts_index ON correspondence USING gin (contact_ids jsonb_path_ops) WITH (fastupdate = off);
CREATE INDEX correspondence_search_index ON correspondence USING gin (search_text gin_trgm_ops) WHERE kind <> 'bulk';
CREATE INDEX organizations_email_index ON organizations (tenant_id, email) WHERE email <> '';

CREATE TABLE bounces (
    LIKE record_columns INCLUDING ALL,
    email text NOT NULL,
    contact_id uuid NOT NULL,
    bounced_at timestamptz NOT NULL,
    is_answered boolean NOT NULL,
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id)
);
CREATE UNIQUE INDEX bounces_email_key ON bounces (tenant_id, email, contact_id) WHERE deleted_at IS NULL;

CREATE TABLE mail_signatures (
    LIKE record_columns INCLUDING ALL,
    body text NOT NULL,
    FOREIGN KEY (tenant_id, id) REFERENCES users (tenant_id, id)
);

CREATE TABLE outgoing_mails (
    LIKE record_columns INCLUDING ALL,
    to_emails jsonb NOT NULL,
    cc_emails jsonb NOT NULL,
    bcc_emails jsonb NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attachments jsonb NOT NULL,
    parent_id uuid,
    is_forward boolean NOT NULL,
    contact_id uuid,
    organization_id uuid,
    sale_id uuid,
    status text NOT NULL CHECK (status IN ('queued', 'sending', 'sent', 'failed')),
    failure_reason text NOT NULL,
    message_id text NOT NULL,
    FOREIGN KEY (tenant_id, created_by) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, parent_id) REFERENCES correspondence (tenant_id, id)
);

-- A file from the phone that waits in a draft.
CREATE TABLE mail_uploads (
    tenant_id uuid NOT NULL,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    mime_type text NOT NULL,
    size_bytes bigint NOT NULL,
    storage_path text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);

-- user_id is null for the workspace's archive mailbox.
CREATE TABLE mailboxes (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants (id),
    user_id uuid,
    address text NOT NULL,
    host text NOT NULL,
    port integer NOT NULL,
    security text NOT NULL CHECK (security IN ('tls', 'starttls')),
    username text NOT NULL,
    encrypted_password bytea NOT NULL,
    known_contacts_since timestamptz,
    positions jsonb NOT NULL,
    last_sync_at timestamptz,
    last_error text NOT NULL,
    skipped_count integer NOT NULL,
    next_poll_at timestamptz NOT NULL,
    lease_expires_at timestamptz,
    UNIQUE NULLS NOT DISTINCT (tenant_id, user_id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);

CREATE TABLE archive_tokens (
    tenant_id uuid NOT NULL,
    user_id uuid NOT NULL,
    token text NOT NULL,
    PRIMARY KEY (tenant_id, user_id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);

-- +goose Down
DROP INDEX organizations_email_index;
DROP TABLE archive_tokens, mailboxes, mail_uploads, outgoing_mails, mail_signatures, bounces, correspondence, templates;
