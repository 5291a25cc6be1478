create table private_domains (
  id uuid primary key default gen_random_uuid(),
  device_id uuid not null references devices on delete cascade,
  name text not null,
  token text not null,
  -- What DNS has shown. The status that users see also depends on age and Premium.
  state text not null default 'pending'
    check (state in ('pending', 'verified', 'broken', 'moved')),
  holds_name boolean generated always as (state in ('verified', 'broken')) stored,
  failures integer not null default 0,
  -- Not jsonb, which refuses the NUL that a DNS answer may hold.
  findings json,
  other_mx json not null,
  created_at timestamptz not null,
  checked_at timestamptz,
  rechecked_at timestamptz not null default '-infinity',
  unique (device_id, name)
);

create unique index on private_domains (name) where holds_name;
create index on private_domains (rechecked_at);
