export async function up(database) {
  await database.raw(`
    -- The Idempotency-Key of a deleted comic, so that a late repeat of its request is not charged.
    create table deleted_comic_keys (
      user_id uuid not null references users on delete cascade,
      idempotency_key text not null,
      deleted_at timestamptz not null default now(),
      primary key (user_id, idempotency_key)
    );
  `);
}

export async function down(database) {
  await database.raw('drop table deleted_comic_keys');
}
