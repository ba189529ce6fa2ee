-- +goose Up
CREATE TABLE word_templates (
    LIKE record_columns INCLUDING ALL,
    name         text NOT NULL,
    shared       boolean NOT NULL,
    mapping      jsonb NOT NULL,
    field_names  jsonb NOT NULL,
    file_name    text NOT NULL,
    size_bytes   bigint NOT NULL,
    version      integer NOT NULL,
    storage_path text NOT NULL,
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);

-- +goose Down
DROP TABLE word_templates;
