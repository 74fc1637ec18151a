ALTER TABLE users ADD COLUMN can_manage_appointments boolean NOT NULL DEFAULT false;
