export async function up(database) {
  await database.raw(`
    -- Null until the user has been asked.
    alter table users add column has_ai_consent boolean;

    -- Set by the operator: the comic can be neither shared nor exported.
    alter table comics add column is_taken_down boolean not null default false;

    -- Open reports only. A row holds nothing that identifies a reporter on the link page.
    create table reports (
      id bigint primary key generated always as identity,
      comic_id uuid not null references comics on delete cascade,
      source text not null check (source in ('app', 'link')),
      reason text not null check (reason in ('offensive', 'privacy', 'other')),
      comment text not null,
      created_at timestamptz not null default now()
    );
    create index on reports (comic_id);
    -- The app repeats a request whose reply was lost.
    create unique index on reports (comic_id, reason, md5(comment)) where source = 'app';
  `);
}

export async function down(database) {
  await database.raw(`
    drop table reports;
    alter table comics drop column is_taken_down;
    alter table users drop column has_ai_consent;
  `);
}
