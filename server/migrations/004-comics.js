export async function up(database) {
  await database.raw(`
    create table comics (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      idempotency_key text not null,
      request_hash text not null,
      -- No foreign key: a comic outlives its photo.
      photo_id uuid not null,
      template_id text,
      story_text text,
      subject_names text[] not null,
      style_id text not null,
      panel_count integer not null,
      caption_lang text not null,
      pending_caption_lang text,
      title text not null,
      status text not null default 'queued'
        check (status in ('queued', 'rendering', 'done', 'partial', 'failed', 'canceled')),
      failure_code text,
      credit_used text not null check (credit_used in ('free', 'pro')),
      script_written_at timestamptz,
      -- From a redo request until the page is recomposed.
      is_redoing boolean not null default false,
      page_image_key text,
      preview_image_key text,
      link_preview_image_key text,
      thumbnail_image_key text,
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now(),
      unique (user_id, idempotency_key)
    );
    create index on comics (user_id, sequence_number desc);
    create index on comics (photo_id);

    create table panels (
      comic_id uuid not null references comics on delete cascade,
      index integer not null,
      status text not null default 'pending' check (status in ('pending', 'done', 'failed')),
      attempts integer not null default 0,
      caption_text text not null default '',
      -- Scene, shot type and subject indexes; null until the script is written.
      script jsonb,
      -- Drawn but not reviewed yet, so never served.
      unreviewed_image_key text,
      -- The best reviewed image so far; served once the status is 'done'.
      image_key text,
      review_score real,
      finished_at timestamptz,
      primary key (comic_id, index)
    );

    create table share_links (
      slug text primary key,
      comic_id uuid not null references comics on delete cascade,
      revoked boolean not null default false,
      created_at timestamptz not null default now()
    );
    create index on share_links (comic_id);
    create unique index share_links_active_key on share_links (comic_id) where not revoked;

    -- Separate from comics, so that deleting a canceled comic does not lower the daily count.
    create table free_render_cancellations (
      user_id uuid not null references users on delete cascade,
      canceled_at timestamptz not null default now()
    );
    create index on free_render_cancellations (user_id, canceled_at);
  `);
}

export async function down(database) {
  await database.raw('drop table free_render_cancellations, share_links, panels, comics');
}
