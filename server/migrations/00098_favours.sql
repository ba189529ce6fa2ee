-- +goose Up
CREATE TABLE favours (
    LIKE record_columns INCLUDING ALL,
    contact_id uuid NOT NULL,
    direction text NOT NULL CHECK (direction IN ('given', 'received')),
    description text NOT NULL,
    date date NOT NULL,
    value numeric CHECK (value >= 0),
    FOREIGN KEY (tenant_id, contact_id) REFERENCES contacts (tenant_id, id)
);
CREATE INDEX favours_contact_index ON favours (tenant_id, contact_id);
CREATE INDEX favours_date_index ON favours (tenant_id, date);

-- +goose Down
DROP TABLE favours;
