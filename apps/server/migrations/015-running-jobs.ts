export const runningJobs = `
-- While a job runs, run_at is the end of its lease, and must not be brought forward.
alter table outbox add column is_running boolean not null default false;
`
