const SERIES = `
  alter table comics
    add column lead_index integer,
    add column detail_text text,
    add column series_id uuid not null default gen_random_uuid(),
    add column episode_number integer not null default 1,
    -- No foreign key: the previous episode can be deleted at any time.
    add column previous_comic_id uuid,
    -- { title, summaries, episodeNumber }, until the script is written.
    add column previous_episode jsonb;
  create index on comics (series_id);
  create unique index on comics (series_id, episode_number)
    where status not in ('failed', 'canceled');
`;

const SCRIPTS = `
  -- Script previews. A comic gets a copy, so a row can be deleted once it has expired.
  create table scripts (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    idempotency_key text not null,
    request_hash text not null,
    -- Of the choices that a script depends on.
    story_hash text not null,
    status text not null default 'pending' check (status in ('pending', 'done', 'failed')),
    -- The scheduler has queued its job.
    is_started boolean not null default false,
    -- What the job needs; null once it has ended.
    input jsonb,
    -- { title, outfits, panels }, after the safety check.
    content jsonb,
    failure_code text,
    expires_at timestamptz not null default now() + interval '24 hours',
    unique (user_id, idempotency_key)
  );
  create index on scripts (user_id, expires_at) where status = 'pending';
`;

const REDRAWS = `
  alter table panels
    -- The running redraw: { id, previousAttempts } with either its script, or the note and
    -- isNoteChecked from which a job writes one.
    add column redraw jsonb,
    add column redraw_failure_code text;

  -- The scene, shot type and subject indexes of a redrawn image; null for the panel's own.
  alter table panel_versions add column script jsonb;

  create table redraw_requests (
    comic_id uuid not null references comics on delete cascade,
    idempotency_key text not null,
    request_hash text not null,
    primary key (comic_id, idempotency_key)
  );
`;

export async function up(database) {
  for (const statements of [SERIES, SCRIPTS, REDRAWS]) await database.raw(statements);
}

export async function down() {
  throw new Error('The previous schema cannot hold series or running redraws. Restore a backup.');
}
