-- +goose Up

ALTER TABLE correspondence ADD COLUMN bcc_digests jsonb NOT NULL DEFAULT '[]';
