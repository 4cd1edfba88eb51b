export async function up(database) {
  await database.raw(`
    create table purchases (
      store text not null,
      purchase_id text not null,
      user_id uuid not null references users on delete cascade,
      plan text not null check (plan in ('weekly', 'monthly', 'annual')),
      -- Null when the purchase grants nothing: refunded, replaced, on hold or pending.
      expires_at timestamptz,
      -- These two order the store's reports, which can arrive late or twice.
      purchased_at timestamptz not null,
      reported_at timestamptz not null,
      primary key (store, purchase_id)
    );
    create index on purchases (user_id);
  `);
}

export async function down(database) {
  await database.raw('drop table purchases');
}
