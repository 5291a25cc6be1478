-- Spare room in each page lets a revision rise without touching the indexes.
create table addresses (
  id uuid primary key default gen_random_uuid(),
  device_id uuid not null references devices,
  private_domain_id uuid references private_domains,
  local_part text not null,
  domain text not null,
  -- Its domain went to another device, and its name with it.
  moved boolean not null default false,
  -- The order on its device, which a replacement inherits.
  place integer not null,
  secret_hash bytea not null,
  replay_hash bytea,
  replay_salt bytea,
  revision bigint not null default 0,
  created_at timestamptz not null,
  last_seen_at timestamptz not null
) with (fillfactor = 70);

create unique index on addresses (domain, local_part) where not moved;
create unique index on addresses (replay_hash) where replay_hash is not null;
create index on addresses (device_id, place);
create index on addresses (private_domain_id) where private_domain_id is not null;

create function announce_removal() returns trigger
language plpgsql as $$
begin
  perform pg_notify('inbox_changed', old.id::text);
  return null;
end $$;

create trigger announce_removal after delete on addresses
for each row execute function announce_removal();
