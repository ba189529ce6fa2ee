-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Returns text in lower case without accents. ASCII text skips the dictionary lookup.
CREATE FUNCTION fold_query_text(value text) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN CASE WHEN octet_length(value) = length(value) THEN lower(value) ELSE lower(unaccent(value)) END;

CREATE TABLE queries (
    LIKE record_columns INCLUDING ALL,
    name     text NOT NULL,
    entity   text NOT NULL CHECK (entity IN ('org', 'contact', 'sale')),
    criteria jsonb NOT NULL,
    owner_id uuid NOT NULL,
    shared   boolean NOT NULL,
    FOREIGN KEY (tenant_id, owner_id) REFERENCES users (tenant_id, id)
);

-- +goose Down
DROP TABLE queries;
DROP FUNCTION fold_query_text;
