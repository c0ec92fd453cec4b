-- +goose Up
CREATE INDEX ON bank_items (bank, position);
