-- +goose Up
CREATE TABLE activity_types (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL,
    icon text NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);
CREATE UNIQUE INDEX activity_types_name_key ON activity_types (tenant_id, sort_key) WHERE deleted_at IS NULL;

CREATE TABLE activities (
    LIKE record_columns INCLUDING ALL,
    type text NOT NULL CHECK (type IN ('call', 'meeting', 'task', 'email', 'message', 'letter')),
    custom_type_id uuid,
    subject text NOT NULL,
    notes text NOT NULL DEFAULT '',
    start_at timestamptz NOT NULL,
    duration_min integer NOT NULL,
    owner_id uuid NOT NULL,
    contact_id uuid,
    organization_id uuid,
    sale_id uuid,
    attendee_ids jsonb NOT NULL DEFAULT '[]',
    reminder_min integer,
    done boolean NOT NULL DEFAULT false,
    done_at timestamptz,
    CHECK (done = (done_at IS NOT NULL)),
    FOREIGN KEY (tenant_id, custom_type_id) REFERENCES activity_types (tenant_id, id),
    FOREIGN KEY (tenant_id, owner_id) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id),
    FOREIGN KEY (tenant_id, organization_id) REFERENCES organizations (tenant_id, id)
);
CREATE INDEX activities_start_index ON activities (tenant_id, start_at);
CREATE INDEX activities_contact_index ON activities (tenant_id, contact_id) WHERE contact_id IS NOT NULL;
CREATE INDEX activities_organization_index ON activities (tenant_id, organization_id) WHERE organization_id IS NOT NULL;
CREATE INDEX activities_attendees_index ON activities USING gin (attendee_ids jsonb_path_ops) WHERE attendee_ids <> '[]';

-- +goose Down
DROP TABLE activities, activity_types;
