-- +goose Up
CREATE TABLE external_links (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL,
    url_template text NOT NULL,
    applies_to text NOT NULL CHECK (applies_to IN ('org', 'contact', 'sale')),
    FOREIGN KEY (tenant_id) REFERENCES tenants (id)
);

-- +goose Down
DROP TABLE external_links;
