-- Lets a phone merge two people's changes to different lines.
ALTER TABLE order_lines ADD COLUMN id uuid NOT NULL DEFAULT gen_random_uuid();

-- Where the work that a phone still holds for a merged customer should go.
ALTER TABLE customers ADD COLUMN merged_into uuid REFERENCES customers;
CREATE INDEX ON customers (merged_into) WHERE merged_into IS NOT NULL;

-- Tells a deleted account's phones to drop their unsent changes. It names nobody.
CREATE TABLE deleted_account_sessions (
  refresh_token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
