-- +goose Up
CREATE TABLE products (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL,
    description text NOT NULL DEFAULT '',
    unit text NOT NULL DEFAULT '',
    unit_price numeric NOT NULL CHECK (unit_price >= 0),
    tax_rate numeric NOT NULL CHECK (tax_rate BETWEEN 0 AND 100)
);

CREATE TABLE proposals (
    LIKE record_columns INCLUDING ALL,
    sale_id uuid NOT NULL,
    number text NOT NULL,
    version integer NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'sent', 'superseded', 'accepted')),
    currency text NOT NULL,
    subtotal numeric NOT NULL,
    total numeric NOT NULL,
    valid_until date,
    sent_at timestamptz,
    document_id uuid,
    introduction text NOT NULL DEFAULT '',
    terms text NOT NULL DEFAULT '',
    lines jsonb NOT NULL,
    CHECK ((sent_at IS NULL) = (status = 'draft')),
    FOREIGN KEY (tenant_id, sale_id) REFERENCES sales (tenant_id, id),
    FOREIGN KEY (tenant_id, document_id) REFERENCES documents (tenant_id, id) ON DELETE SET NULL (document_id)
);
CREATE INDEX ON proposals (tenant_id, sale_id);
CREATE INDEX ON proposals (tenant_id, document_id) WHERE document_id IS NOT NULL;
CREATE INDEX ON proposals (tenant_id, number text_pattern_ops);

-- +goose Down
DROP TABLE proposals, products;
