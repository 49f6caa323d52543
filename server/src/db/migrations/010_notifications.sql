CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL,
  parent_id uuid,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ON notifications (user_id, created_at);
CREATE INDEX ON notifications (actor_id);
CREATE INDEX ON notifications (target_id);
