export async function up(database) {
  await database.raw(`
    -- Revoked when the account is deleted. Useless without the provider's private key.
    alter table identities add column refresh_token text;

    -- The sessions of deleted accounts, so that a device can tell a deletion from an expiry.
    create table deleted_account_sessions (
      token_hash text primary key,
      expires_at timestamptz not null
    );

    -- One mailed token covers every account that has the recipient's address.
    create table deletion_tokens (
      token_hash text not null,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null,
      primary key (token_hash, user_id)
    );
    create index on deletion_tokens (user_id);
    create index on users (email);
  `);
}

export async function down(database) {
  await database.raw(`
    drop index users_email_idx;
    drop table deletion_tokens, deleted_account_sessions;
    alter table identities drop column refresh_token;
  `);
}
