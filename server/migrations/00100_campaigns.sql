-- +goose Up

CREATE TABLE campaigns (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL,
    description text NOT NULL,
    start_date date NOT NULL,
    end_date date,
    status text NOT NULL CHECK (status IN ('draft', 'active', 'closed')),
    query_id uuid,
    template_id uuid,
    owner_id uuid NOT NULL,
    mailing_status text NOT NULL CHECK (mailing_status IN ('none', 'scheduled', 'sending', 'paused', 'finished')),
    pause_reason text NOT NULL,
    launched_at timestamptz,
    send_at timestamptz,
    sender_id uuid,
    counts jsonb NOT NULL,
    skip_counts jsonb NOT NULL,
    mail_subject text NOT NULL,
    mail_body text NOT NULL,
    batch_id uuid,
    FOREIGN KEY (tenant_id, query_id) REFERENCES queries (tenant_id, id),
    FOREIGN KEY (tenant_id, template_id) REFERENCES templates (tenant_id, id),
    FOREIGN KEY (tenant_id, owner_id) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, sender_id) REFERENCES users (tenant_id, id)
);

-- The archived copy of a member's mail is the row of correspondence with the same id.
CREATE TABLE campaign_members (
    tenant_id uuid NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    campaign_id uuid NOT NULL,
    contact_id uuid NOT NULL,
    is_manual boolean NOT NULL,
    email text NOT NULL DEFAULT '',
    delivery_status text NOT NULL DEFAULT 'pending'
        CHECK (delivery_status IN ('pending', 'sending', 'sent', 'failed', 'skipped')),
    status_reason text NOT NULL DEFAULT '',
    -- A response is kept beside the delivery status, so that clearing it restores that status.
    response text CHECK (response IN ('responded', 'declined')),
    status text GENERATED ALWAYS AS (coalesce(response, delivery_status)) STORED,
    message_id text NOT NULL DEFAULT '',
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz,
    is_archived boolean NOT NULL DEFAULT false,
    sent_at timestamptz,
    responded_at timestamptz,
    unsubscribed_at timestamptz,
    follow_up_activity_id uuid,
    PRIMARY KEY (tenant_id, id),
    UNIQUE (tenant_id, campaign_id, contact_id),
    FOREIGN KEY (tenant_id, campaign_id) REFERENCES campaigns (tenant_id, id),
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id)
);
CREATE INDEX ON campaign_members (tenant_id, campaign_id, status);
CREATE INDEX ON campaign_members (tenant_id, contact_id);
CREATE INDEX ON campaign_members (tenant_id, message_id) WHERE message_id <> '';

-- The contacts that a user removed, so that the campaign's query does not add them again.
CREATE TABLE campaign_exclusions (
    tenant_id uuid NOT NULL,
    campaign_id uuid NOT NULL,
    contact_id uuid NOT NULL,
    PRIMARY KEY (tenant_id, campaign_id, contact_id),
    FOREIGN KEY (tenant_id, campaign_id) REFERENCES campaigns (tenant_id, id),
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id)
);

-- Includes deleted contacts, whose opt-out still covers their address.
CREATE INDEX contacts_opted_out_email ON contacts (tenant_id, email) WHERE opt_out;

-- +goose Down
DROP INDEX contacts_opted_out_email;
DROP TABLE campaign_exclusions, campaign_members, campaigns;
