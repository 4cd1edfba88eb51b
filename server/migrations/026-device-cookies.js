export async function up(database) {
  await database.raw(`
    create table device_cookies (
      cookie_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on device_cookies (user_id);
  `);
}

export async function down(database) {
  await database.raw('drop table device_cookies');
}
