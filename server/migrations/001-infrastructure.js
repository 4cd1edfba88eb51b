export async function up(database) {
  await database.raw(`
    create table worker_heartbeats (
      pool_id text primary key,
      recorded_at timestamptz not null
    );
    -- The columns, in this order, are those that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
}

export async function down(database) {
  await database.raw('drop table rate_limits, worker_heartbeats');
}
