create table job_runs (
  name text primary key,
  ran_at timestamptz not null
);
