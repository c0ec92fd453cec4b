-- +goose Up
-- One foreign key per kind of target, so that reports are deleted with their content.
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    thread_id uuid REFERENCES threads ON DELETE CASCADE,
    reply_id uuid REFERENCES replies ON DELETE CASCADE,
    chat_message_id uuid REFERENCES chat_messages ON DELETE CASCADE,
    fan_photo_id uuid REFERENCES fan_photos ON DELETE CASCADE,
    target_id uuid GENERATED ALWAYS AS (coalesce(thread_id, reply_id, chat_message_id, fan_photo_id)) STORED,
    -- A report outlasts its reporter, or a hidden thread could leave the queue without a review.
    reporter_id uuid REFERENCES profiles ON DELETE SET NULL,
    reason text NOT NULL,
    state text NOT NULL CHECK (state IN ('open', 'actioned', 'dismissed')),
    created_at timestamptz NOT NULL,
    UNIQUE (target_id, reporter_id),
    CHECK (num_nonnulls(thread_id, reply_id, chat_message_id, fan_photo_id) = 1)
);
CREATE INDEX ON reports (thread_id) WHERE thread_id IS NOT NULL;
CREATE INDEX ON reports (reply_id) WHERE reply_id IS NOT NULL;
CREATE INDEX ON reports (chat_message_id) WHERE chat_message_id IS NOT NULL;
CREATE INDEX ON reports (fan_photo_id) WHERE fan_photo_id IS NOT NULL;
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (target_id, created_at) WHERE state = 'open';

-- The text as it was reported. It is deleted with its author's account, and the report stays.
CREATE TABLE report_snapshots (
    report_id uuid PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    title text NOT NULL,
    body text NOT NULL
);
CREATE INDEX ON report_snapshots (author_id);

CREATE INDEX ON profiles (muted_until, id) WHERE muted_until IS NOT NULL;
CREATE INDEX ON moderator_actions (moderator_id);
CREATE INDEX ON moderator_actions (target_user_id);
