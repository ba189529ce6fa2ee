-- +goose Up

-- previous_storage_paths[n] is the file of previous_versions[n].
CREATE TABLE documents (
    LIKE record_columns INCLUDING ALL,
    title                  text NOT NULL,
    category               text NOT NULL,
    linked_type            text NOT NULL,
    linked_id              uuid NOT NULL,
    version                integer NOT NULL,
    file_name              text NOT NULL,
    mime_type              text NOT NULL,
    size_bytes             bigint NOT NULL,
    uploaded_by            uuid,
    uploaded_at            timestamptz NOT NULL,
    storage_path           text NOT NULL,
    previous_versions      jsonb NOT NULL DEFAULT '[]',
    previous_storage_paths jsonb NOT NULL DEFAULT '[]',
    FOREIGN KEY (tenant_id) REFERENCES tenants (id),
    FOREIGN KEY (tenant_id, uploaded_by) REFERENCES users (tenant_id, id)
);
CREATE INDEX ON documents (tenant_id, linked_id);

-- +goose Down
DROP TABLE documents;
