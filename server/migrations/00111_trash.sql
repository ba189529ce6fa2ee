-- +goose Up

-- These hold only the rows of the trash, so they cost a write of a live row nothing. The tables that
-- have none stay small enough to scan.
CREATE INDEX contacts_trash_index ON contacts (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX organizations_trash_index ON organizations (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX employments_trash_index ON employments (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX activities_trash_index ON activities (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX sales_trash_index ON sales (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX sale_participants_trash_index ON sale_participants (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX proposals_trash_index ON proposals (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX connections_trash_index ON connections (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX favours_trash_index ON favours (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX acquaintances_trash_index ON acquaintances (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX documents_trash_index ON documents (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX correspondence_trash_index ON correspondence (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;
CREATE INDEX feeds_trash_index ON feeds (tenant_id, deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT is_deleted_with_parent;

-- +goose Down
DROP INDEX contacts_trash_index;
DROP INDEX organizations_trash_index;
DROP INDEX employments_trash_index;
DROP INDEX activities_trash_index;
DROP INDEX sales_trash_index;
DROP INDEX sale_participants_trash_index;
DROP INDEX proposals_trash_index;
DROP INDEX connections_trash_index;
DROP INDEX favours_trash_index;
DROP INDEX acquaintances_trash_index;
DROP INDEX documents_trash_index;
DROP INDEX correspondence_trash_index;
DROP INDEX feeds_trash_index;
