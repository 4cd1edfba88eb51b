export async function up(database) {
  await database.raw(`
    -- A purchase outlives its account, so that a refund still counts when another one presents it.
    alter table purchases
      alter column user_id drop not null,
      drop constraint purchases_user_id_fkey,
      add foreign key (user_id) references users on delete set null,
      drop constraint purchases_pkey,
      add column is_grace_period boolean not null default false;

    update purchases set is_grace_period = true, purchase_id = replace(purchase_id, ':grace', '')
    where store = 'app-store' and purchase_id like '%:grace';

    -- A token that another user replaced has a second row, which grants nothing and is newer.
    update purchases set purchase_id = split_part(purchase_id, ':', 1) where store = 'google-play';
    delete from purchases where store = 'google-play' and ctid not in (
      select distinct on (purchase_id) ctid from purchases where store = 'google-play'
      order by purchase_id, expires_at nulls last, reported_at
    );

    -- Google's tokens were hashed already. The other ids can contain a user's id.
    update purchases set purchase_id = encode(sha256(convert_to(purchase_id, 'UTF8')), 'hex')
    where store <> 'google-play';
    alter table purchases rename column purchase_id to purchase_id_hash;
    alter table purchases add primary key (store, purchase_id_hash, is_grace_period);

    -- The days on which a store's test purchase gave the user Pro.
    create table test_purchase_days (
      user_id uuid not null references users on delete cascade,
      granted_on date not null default current_date,
      primary key (user_id, granted_on)
    );
  `);
}

export async function down() {
  throw new Error('The previous schema needs purchase ids, which are hashed. Restore a backup.');
}
