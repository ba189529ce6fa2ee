-- +goose Up
CREATE TABLE labels (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL,
    color text NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);
CREATE UNIQUE INDEX labels_name_key ON labels (tenant_id, sort_key) WHERE deleted_at IS NULL;

CREATE TABLE organizations (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL,
    reg_no text NOT NULL DEFAULT '',
    website text NOT NULL DEFAULT '',
    parent_id uuid,
    email text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    address text NOT NULL DEFAULT '',
    postcode text NOT NULL DEFAULT '',
    city text NOT NULL DEFAULT '',
    region text NOT NULL DEFAULT '',
    country text NOT NULL DEFAULT '',
    lat double precision,
    lng double precision,
    social_urls jsonb NOT NULL DEFAULT '{}',
    labels jsonb NOT NULL DEFAULT '[]',
    notes text NOT NULL DEFAULT '',
    owner_id uuid NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    search_text text COLLATE "C" NOT NULL,
    FOREIGN KEY (tenant_id, owner_id) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, parent_id) REFERENCES organizations (tenant_id, id)
);
CREATE INDEX organizations_name_index ON organizations (tenant_id, sort_key, id) WHERE deleted_at IS NULL;
CREATE INDEX organizations_parent_index ON organizations (tenant_id, parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX organizations_search_index ON organizations USING gin (search_text gin_trgm_ops);

CREATE TABLE contacts (
    LIKE record_columns INCLUDING ALL,
    salutation text NOT NULL DEFAULT '',
    first_name text NOT NULL DEFAULT '',
    last_name text NOT NULL,
    mobile_phone text NOT NULL DEFAULT '',
    other_emails jsonb NOT NULL DEFAULT '[]',
    attention_threshold_days integer,
    opt_out boolean NOT NULL DEFAULT false,
    opt_out_at timestamptz,
    opt_out_source text NOT NULL DEFAULT '',
    last_activity_at timestamptz,
    email text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    address text NOT NULL DEFAULT '',
    postcode text NOT NULL DEFAULT '',
    city text NOT NULL DEFAULT '',
    region text NOT NULL DEFAULT '',
    country text NOT NULL DEFAULT '',
    lat double precision,
    lng double precision,
    social_urls jsonb NOT NULL DEFAULT '{}',
    labels jsonb NOT NULL DEFAULT '[]',
    notes text NOT NULL DEFAULT '',
    owner_id uuid NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    search_text text COLLATE "C" NOT NULL,
    FOREIGN KEY (tenant_id, owner_id) REFERENCES users (tenant_id, id)
);
CREATE UNIQUE INDEX contacts_email_key ON contacts (tenant_id, email) WHERE deleted_at IS NULL AND email <> '';
CREATE INDEX contacts_name_index ON contacts (tenant_id, sort_key, id) WHERE deleted_at IS NULL;
CREATE INDEX contacts_other_emails_index ON contacts USING gin (other_emails) WHERE other_emails <> '[]';
CREATE INDEX contacts_search_index ON contacts USING gin (search_text gin_trgm_ops);

CREATE TABLE employments (
    LIKE record_columns INCLUDING ALL,
    contact_id uuid NOT NULL,
    organization_id uuid NOT NULL,
    role_title text NOT NULL DEFAULT '',
    start_date date,
    end_date date CHECK (end_date >= start_date),
    is_primary boolean NOT NULL DEFAULT false,
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id),
    FOREIGN KEY (tenant_id, organization_id) REFERENCES organizations (tenant_id, id)
);
CREATE INDEX employments_contact_index ON employments (tenant_id, contact_id);
CREATE INDEX employments_organization_index ON employments (tenant_id, organization_id);

-- +goose Down
DROP TABLE employments, contacts, organizations, labels;
