-- All that is meant for the operator: a user's text, or mail to postmaster or abuse.
create table feedback (
  id uuid primary key default gen_random_uuid(),
  device_id uuid references devices on delete cascade,
  body text,
  app_version text,
  mail bytea,
  created_at timestamptz not null,
  attempts integer not null default 0,
  -- Null once the relay has taken it.
  forward_at timestamptz,
  check (num_nonnulls(body, mail) = 1)
);

create index on feedback (device_id);
create index on feedback (forward_at) where forward_at is not null;
create index on feedback (created_at) where mail is not null;
