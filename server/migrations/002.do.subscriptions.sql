create table subscriptions (
  id text primary key,
  receipt text not null,
  plan text not null,
  expires_at timestamptz not null,
  renews boolean not null,
  lapsed boolean not null default false,
  -- The last time that the store could not be asked, which postpones a lapse.
  outage_at timestamptz,
  check_at timestamptz
);

create index on subscriptions (check_at);

create table seats (
  subscription_id text references subscriptions,
  device_id uuid references devices on delete cascade,
  claimed_at timestamptz not null,
  primary key (subscription_id, device_id)
);

create index on seats (device_id);

-- A receipt is kept no longer than the last device that uses it.
create function forget_unused_subscription() returns trigger
language plpgsql as $$
begin
  perform from subscriptions where id = old.subscription_id for update;
  delete from subscriptions
  where id = old.subscription_id
    and not exists (select from seats where subscription_id = old.subscription_id);
  return null;
end $$;

create trigger forget_unused_subscription after delete on seats
for each row execute function forget_unused_subscription();
