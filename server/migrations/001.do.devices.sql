create table devices (
  id uuid primary key default gen_random_uuid(),
  created_at timestamptz not null,
  platform text,
  locale text,
  push_token text,
  -- Infinity while subscribed, since only the verifier's word ends Premium.
  -- After that, the time of the lapse.
  premium_until timestamptz not null default '-infinity',
  is_premium boolean generated always as (premium_until = 'infinity') stored
);

create index on devices using hash (push_token);
