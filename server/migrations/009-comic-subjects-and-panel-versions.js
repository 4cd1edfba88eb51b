const COMIC_SUBJECTS = `
  create table comic_subjects (
    comic_id uuid not null references comics on delete cascade,
    index integer not null,
    -- Null once the photo is deleted.
    subject_id uuid references subjects on delete set null,
    -- Null when the photo was deleted before this table existed.
    kind text check (kind in ('person', 'pet')),
    -- Null when the request's subjectNames ended before this subject.
    name text,
    -- Null until the script is written.
    outfit text,
    primary key (comic_id, index)
  );
  create index on comic_subjects (subject_id);

  insert into comic_subjects (comic_id, index, subject_id, kind, name)
  select comics.id, indexes.index, subjects.id, subjects.kind, subject_names[indexes.index + 1]
  from comics
  cross join generate_series(0, 5) as indexes (index)
  left join subjects on subjects.photo_id = comics.photo_id and subjects.index = indexes.index
  where subjects.id is not null or indexes.index < cardinality(subject_names);

  alter table comics drop column subject_names;
`;

const PANEL_VERSIONS = `
  create table panel_versions (
    id uuid primary key default gen_random_uuid(),
    comic_id uuid not null,
    panel_index integer not null,
    -- The best image so far of a panel that has an attempt left. It is not served.
    is_candidate boolean not null,
    image_key text not null,
    art_aspect_ratio double precision not null,
    review_score real,
    -- [{ subjectIndex, box }], in fractions of the art.
    heads jsonb not null default '[]',
    created_at timestamptz not null default now(),
    foreign key (comic_id, panel_index) references panels on delete cascade
  );
  create index on panel_versions (comic_id, panel_index);

  alter table panels
    add column version_id uuid references panel_versions on delete set null,
    -- [{ speakerIndex, kind, text, box }]. Only a balloon that the user positioned has a box.
    add column balloons jsonb not null default '[]',
    -- Where the layout put each balloon.
    add column balloon_boxes jsonb not null default '[]',
    add column sound_effect text,
    -- Why the panel has no image, or why its earlier attempt gave none.
    add column failure_code text;
  create index on panels (version_id);

  -- This art was drawn for the part of a cell below a caption band.
  insert into panel_versions
    (comic_id, panel_index, is_candidate, image_key, art_aspect_ratio, review_score, created_at)
  select comic_id, index, panels.status = 'pending', image_key, ratio, review_score,
    coalesce(finished_at, now())
  from panels
  join comics on comics.id = comic_id
  join (values (4, 0.91617), (6, 1.47755), (9, 0.99162), (12, 1.37236), (16, 1.04771))
    as ratios (panel_count, ratio) using (panel_count)
  where image_key is not null and panels.status <> 'failed';

  update panels set version_id = versions.id from panel_versions as versions
  where versions.comic_id = panels.comic_id and panel_index = index and not is_candidate;

  alter table panels drop column image_key, drop column review_score, drop column finished_at;
`;

const COMIC_STATE = `
  alter table comics
    add column revision integer not null default 1,
    -- What the running render or redo does; null when none runs.
    add column stage text check (stage in ('queue', 'script', 'script_check', 'panels', 'page')),
    add column wait_reason text check (wait_reason in ('queue', 'outage')),
    -- False when the request left the safety check of the story and the names to the render.
    add column is_story_checked boolean not null default true,
    -- The script's title and lettering, until they have passed the safety check.
    add column unchecked_script jsonb,
    -- A panel was finished after the page was composed.
    add column is_page_stale boolean not null default false,
    -- Edits and translations that a job applies, oldest first.
    add column pending_updates jsonb not null default '[]',
    add column update_failure_code text,
    -- The latest measurements, for the estimate of the time left.
    add column seconds_per_image real,
    add column seconds_per_review real,
    add column dedication text,
    add column cover_panel_index integer;

  update comics set
    stage = case
      when status = 'queued' then 'queue'
      when script_written_at is null then 'script'
      when exists (select from panels where comic_id = comics.id and panels.status = 'pending')
        then 'panels'
      else 'page'
    end,
    is_page_stale = true
  where status in ('queued', 'rendering') or is_redoing;

  update comics set pending_updates =
    jsonb_build_array(jsonb_build_object('id', id, 'captionLang', pending_caption_lang))
  where pending_caption_lang is not null;

  alter table comics
    drop column script_written_at, drop column is_redoing, drop column pending_caption_lang;
  create index on comics (user_id, sequence_number) where stage is not null;
`;

const SCHEDULING = `
  -- One row for each turn at the image model. It outlives its comic, for the daily limit.
  create table image_requests (
    id bigint primary key generated always as identity,
    user_id uuid not null references users on delete cascade,
    comic_id uuid not null,
    is_running boolean not null default true,
    started_at timestamptz not null default now()
  );
  create index on image_requests (user_id, id);
  create unique index on image_requests (comic_id) where is_running;
  drop table free_render_cancellations;

  -- Files that are being written. No foreign keys: a write may end after its comic's deletion.
  create table pending_files (
    key text primary key,
    user_id uuid not null,
    comic_id uuid not null,
    created_at timestamptz not null default now()
  );
`;

// The payloads have changed, so the jobs are derived again from the rows.
const JOBS = `
  create temporary table previous_jobs on commit drop as
  select id, locked_by from graphile_worker.jobs where task_identifier in
    ('write_script', 'render_panel', 'finish_comic', 'translate_comic', 'prune_comic_files');
  select graphile_worker.force_unlock_workers(array(select locked_by from previous_jobs));
  select graphile_worker.complete_jobs(array(select id from previous_jobs));

  select graphile_worker.add_job('write_script', json_build_object('comicId', id))
  from comics where stage = 'script';

  select graphile_worker.add_job('review_panel',
    json_build_object('comicId', comic_id, 'index', index, 'imageKey', unreviewed_image_key))
  from panels where status = 'pending' and unreviewed_image_key is not null;

  select graphile_worker.add_job('finish_comic', json_build_object('comicId', id))
  from comics where stage = 'page';

  select graphile_worker.add_job('update_text', json_build_object('comicId', id, 'updateId', id))
  from comics where pending_updates <> '[]';

  select graphile_worker.add_job('schedule_renders')
  where exists (select from comics where stage is not null);

  -- A pruning job waited for at most a minute, or for a storage outage to end.
  select graphile_worker.add_job('prune_comic_files',
    json_build_object('comicId', id, 'userId', user_id), priority := 100)
  from comics where updated_at > (select max(updated_at) from comics) - interval '1 day';
`;

export async function up(database) {
  for (const statements of [COMIC_SUBJECTS, PANEL_VERSIONS, COMIC_STATE, SCHEDULING, JOBS]) {
    await database.raw(statements);
  }
}

export async function down() {
  throw new Error('The previous schema cannot hold balloons or panel versions. Restore a backup.');
}
