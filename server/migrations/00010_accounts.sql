-- +goose Up
CREATE TABLE tenants (
    id         uuid PRIMARY KEY,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- One row per tenant; the id is the tenant's id.
CREATE TABLE workspaces (
    LIKE record_columns INCLUDING ALL,
    name      text NOT NULL,
    address   text NOT NULL DEFAULT '',
    postcode  text NOT NULL DEFAULT '',
    city      text NOT NULL DEFAULT '',
    region    text NOT NULL DEFAULT '',
    country   text NOT NULL DEFAULT '',
    currency  text NOT NULL,
    time_zone text NOT NULL,
    logo      text NOT NULL DEFAULT '',
    CHECK (id = tenant_id),
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);

CREATE TABLE users (
    LIKE record_columns INCLUDING ALL,
    email  text NOT NULL,
    name   text NOT NULL,
    role   text NOT NULL CHECK (role IN ('admin', 'manager', 'sales', 'marketing')),
    active boolean NOT NULL,
    CONSTRAINT users_email_key UNIQUE (email),
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);

-- One row per user; the id is the user's id.
CREATE TABLE preferences (
    LIKE record_columns INCLUDING ALL,
    attention_threshold_days integer NOT NULL,
    time_zone                text NOT NULL,
    muted_notification_kinds jsonb NOT NULL DEFAULT '[]',
    reminders_enabled        boolean NOT NULL DEFAULT true,
    digest_enabled           boolean NOT NULL DEFAULT false,
    digest_hour              integer NOT NULL DEFAULT 7,
    FOREIGN KEY (tenant_id, id) REFERENCES users (tenant_id, id)
);

-- Kept apart from users, so that no listing or change history can hold a hash.
CREATE TABLE passwords (
    user_id       uuid PRIMARY KEY,
    tenant_id     uuid NOT NULL,
    password_hash text NOT NULL,
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);

CREATE TABLE sessions (
    id              uuid PRIMARY KEY,
    tenant_id       uuid NOT NULL,
    user_id         uuid NOT NULL,
    device_name     text NOT NULL,
    -- The generation of the newest refresh token that has been presented.
    used_generation integer NOT NULL,
    created_at      timestamptz NOT NULL,
    last_used_at    timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL,
    revoked_at      timestamptz,
    UNIQUE (tenant_id, id),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX sessions_user_index ON sessions (tenant_id, user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    tenant_id  uuid NOT NULL,
    session_id uuid NOT NULL,
    generation integer NOT NULL,
    UNIQUE (session_id, generation),
    FOREIGN KEY (tenant_id, session_id) REFERENCES sessions (tenant_id, id) ON DELETE CASCADE
);

CREATE TABLE one_time_codes (
    user_id       uuid NOT NULL,
    purpose       text NOT NULL CHECK (purpose IN ('sign_in', 'password_reset')),
    tenant_id     uuid NOT NULL,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);

CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    tenant_id  uuid NOT NULL,
    email      text NOT NULL,
    name       text NOT NULL,
    role       text NOT NULL CHECK (role IN ('admin', 'manager', 'sales', 'marketing')),
    code_hash  bytea NOT NULL UNIQUE,
    invited_by uuid NOT NULL,
    sent_at    timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (tenant_id, email),
    FOREIGN KEY (tenant_id, invited_by) REFERENCES users (tenant_id, id)
);

-- +goose Down
DROP TABLE invitations, one_time_codes, refresh_tokens, sessions, passwords, preferences, users,
    workspaces, tenants;
