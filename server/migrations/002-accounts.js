export async function up(database) {
  await database.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text,
      password_hash text,
      free_credits_left integer not null check (free_credits_left >= 0),
      pro_plan text check (pro_plan in ('weekly', 'monthly', 'annual')),
      pro_expires_at timestamptz,
      locale text not null default 'en',
      tour_seen boolean not null default false,
      created_at timestamptz not null default now()
    );
    -- Accounts of identity providers have no password and are never merged by email.
    create unique index users_login_email_key on users (email) where password_hash is not null;

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table identities (
      provider text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      primary key (provider, subject)
    );
    create index on identities (user_id);

    create table used_nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );

    create table password_resets (
      user_id uuid primary key references users on delete cascade,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
  `);
}

export async function down(database) {
  await database.raw('drop table password_resets, used_nonces, identities, sessions, users');
}
