-- +goose Up
-- A merged record stays deleted. merged_into_id names the record that was kept, which is never a
-- merged record itself.
ALTER TABLE contacts ADD COLUMN merged_into_id uuid,
    ADD CHECK (merged_into_id IS NULL OR deleted_at IS NOT NULL),
    ADD FOREIGN KEY (tenant_id, merged_into_id) REFERENCES contacts (tenant_id, id);
CREATE INDEX contacts_merged_index ON contacts (tenant_id, merged_into_id) WHERE merged_into_id IS NOT NULL;

ALTER TABLE organizations ADD COLUMN merged_into_id uuid,
    ADD CHECK (merged_into_id IS NULL OR deleted_at IS NOT NULL),
    ADD FOREIGN KEY (tenant_id, merged_into_id) REFERENCES organizations (tenant_id, id);
CREATE INDEX organizations_merged_index ON organizations (tenant_id, merged_into_id) WHERE merged_into_id IS NOT NULL;

-- Two contacts or two organizations that a user has marked as not duplicates.
CREATE TABLE distinct_pairs (
    LIKE record_columns INCLUDING ALL,
    record_type text NOT NULL CHECK (record_type IN ('org', 'contact')),
    first_id uuid NOT NULL,
    second_id uuid NOT NULL,
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);
CREATE INDEX distinct_pairs_first_index ON distinct_pairs (tenant_id, first_id);
CREATE INDEX distinct_pairs_second_index ON distinct_pairs (tenant_id, second_id);

-- The id and address of a member that a merge joined with member_id. The unsubscribe link in the
-- mail to that address still holds that id.
CREATE TABLE campaign_member_aliases (
    tenant_id uuid NOT NULL,
    id uuid NOT NULL,
    member_id uuid NOT NULL,
    email text NOT NULL,
    PRIMARY KEY (tenant_id, id),
    FOREIGN KEY (tenant_id, member_id) REFERENCES campaign_members (tenant_id, id)
        ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX campaign_member_aliases_member_index ON campaign_member_aliases (tenant_id, member_id);

-- +goose Down
DROP TABLE campaign_member_aliases, distinct_pairs;
ALTER TABLE organizations DROP COLUMN merged_into_id;
ALTER TABLE contacts DROP COLUMN merged_into_id;
