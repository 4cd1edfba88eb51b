export async function up(database) {
  await database.raw(`
    -- Of the uploaded file, without the corrections that content_hash covers. Null for older rows.
    alter table photos add column image_hash text;
  `);
}

export async function down(database) {
  await database.raw('alter table photos drop column image_hash');
}
