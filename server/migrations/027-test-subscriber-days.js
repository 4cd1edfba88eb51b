export async function up(database) {
  await database.raw(`
    -- The days on which a store account's test purchase gave Pro, to whichever user.
    create table test_subscriber_days (
      subscriber_id_hash text not null,
      granted_on date not null default current_date,
      primary key (subscriber_id_hash, granted_on)
    );
  `);
}

export async function down(database) {
  await database.raw('drop table test_subscriber_days');
}
