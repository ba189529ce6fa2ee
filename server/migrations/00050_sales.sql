-- +goose Up
CREATE TABLE sales (
    LIKE record_columns INCLUDING ALL,
    organization_id uuid NOT NULL,
    contact_id uuid,
    owner_id uuid NOT NULL,
    opened_at timestamptz NOT NULL,
    closed_at timestamptz,
    expected_close date NOT NULL,
    probability integer NOT NULL CHECK (probability BETWEEN 0 AND 100),
    -- The decimals of the currency's minor unit, so that reports can round in SQL.
    fraction_digits integer NOT NULL DEFAULT 2,
    stage text NOT NULL CHECK (stage IN ('lead', 'proposal', 'negotiation', 'won', 'lost')),
    currency text NOT NULL,
    amount numeric NOT NULL CHECK (amount >= 0),
    exchange_rate numeric,
    previous_exchange_rate numeric,
    open_probability integer NOT NULL,
    stage_changed_at timestamptz NOT NULL,
    follow_up_date date,
    proposal_sent_at timestamptz,
    valid_until date,
    title text NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    lost_reason text NOT NULL DEFAULT '',
    notes text NOT NULL DEFAULT '',
    stage_history jsonb NOT NULL DEFAULT '[]',
    amount_history jsonb NOT NULL DEFAULT '[]',
    CHECK ((closed_at IS NOT NULL) = (stage IN ('won', 'lost'))),
    CHECK (closed_at >= opened_at),
    FOREIGN KEY (tenant_id, organization_id) REFERENCES organizations (tenant_id, id),
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id),
    FOREIGN KEY (tenant_id, owner_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX ON sales (tenant_id, organization_id);
CREATE INDEX ON sales (tenant_id, contact_id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON sales (tenant_id, closed_at) WHERE deleted_at IS NULL;
CREATE INDEX ON sales (tenant_id, sort_key, id) WHERE deleted_at IS NULL;
CREATE INDEX ON sales USING gin (sort_key gin_trgm_ops) WHERE deleted_at IS NULL;

ALTER TABLE activities ADD CONSTRAINT activities_sale_fkey
    FOREIGN KEY (tenant_id, sale_id) REFERENCES sales (tenant_id, id);

CREATE TABLE sale_participants (
    LIKE record_columns INCLUDING ALL,
    sale_id uuid NOT NULL,
    contact_id uuid NOT NULL,
    role text NOT NULL,
    FOREIGN KEY (tenant_id, sale_id) REFERENCES sales (tenant_id, id),
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id)
);
CREATE INDEX ON sale_participants (tenant_id, sale_id);
CREATE INDEX ON sale_participants (tenant_id, contact_id);

CREATE TABLE lost_reasons (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL
);

CREATE TABLE exchange_rates (
    LIKE record_columns INCLUDING ALL,
    currency text NOT NULL,
    rate numeric NOT NULL CHECK (rate > 0)
);
CREATE UNIQUE INDEX ON exchange_rates (tenant_id, currency) WHERE deleted_at IS NULL;

CREATE TABLE sales_targets (
    LIKE record_columns INCLUDING ALL,
    month date NOT NULL CHECK (extract(day FROM month) = 1),
    user_id uuid,
    amount numeric NOT NULL CHECK (amount >= 0),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);
CREATE UNIQUE INDEX ON sales_targets (tenant_id, month, user_id) NULLS NOT DISTINCT
    WHERE deleted_at IS NULL;

-- +goose Down
ALTER TABLE activities DROP CONSTRAINT activities_sale_fkey;
DROP TABLE sales_targets, exchange_rates, lost_reasons, sale_participants, sales;
