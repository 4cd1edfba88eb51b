export async function up(database) {
  await database.raw(`
    create table analytics_events (
      name text not null,
      properties jsonb not null,
      -- A time of day could be matched with a comic's, and so with a user.
      recorded_on date not null default current_date
    );
  `);
}

export async function down(database) {
  await database.raw('drop table analytics_events');
}
