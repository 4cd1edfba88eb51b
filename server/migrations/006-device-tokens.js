export async function up(database) {
  await database.raw(`
    create table device_tokens (
      id uuid primary key default gen_random_uuid(),
      token text not null unique,
      platform text not null check (platform in ('ios', 'android')),
      session_token_hash text not null references sessions on delete cascade
    );
    create index on device_tokens (session_token_hash);
  `);
}

export async function down(database) {
  await database.raw('drop table device_tokens');
}
