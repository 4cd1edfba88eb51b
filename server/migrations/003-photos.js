export async function up(database) {
  await database.raw(`
    create table photos (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      -- SHA-256 of the uploaded bytes and the corrections; identifies a retried upload.
      content_hash text not null,
      width integer not null,
      height integer not null,
      -- Kind, bounding box and description of each subject, left to right.
      subjects jsonb not null,
      uploaded_at timestamptz not null default now(),
      last_used_at timestamptz not null default now(),
      unique (user_id, content_hash)
    );
    create index on photos (last_used_at);
  `);
}

export async function down(database) {
  await database.raw('drop table photos');
}
