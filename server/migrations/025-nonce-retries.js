export async function up(database) {
  // Existing rows keep null, so that their nonces are not accepted again.
  await database.raw(`
    alter table used_nonces add column used_at timestamptz;
    alter table used_nonces alter column used_at set default now();
  `);
}

export async function down(database) {
  await database.raw('alter table used_nonces drop column used_at');
}
