export async function up(database) {
  await database.raw(`
    create table subjects (
      id uuid primary key default gen_random_uuid(),
      photo_id uuid not null references photos on delete cascade,
      user_id uuid not null references users on delete cascade,
      -- Position in the photo, left to right.
      index integer not null,
      kind text not null check (kind in ('person', 'pet')),
      box jsonb not null,
      is_face boolean not null default false,
      -- The detected face with its hair; null when no face was detected.
      head_box jsonb,
      -- Such as 'woman' or 'terrier'.
      noun text,
      -- Null until the story model has found the photo safe.
      description text,
      -- The last name that a comic or the owner gave.
      name text not null default '',
      crop_key text not null,
      -- Null until a comic uses the subject.
      last_used_at timestamptz,
      unique (photo_id, index)
    );
    create index on subjects (user_id);

    insert into subjects
      (photo_id, user_id, index, kind, box, description, name, crop_key, last_used_at)
    select
      photos.id,
      photos.user_id,
      position - 1,
      subject ->> 'kind',
      subject -> 'boundingBox',
      subject ->> 'description',
      coalesce((
        select subject_names[position] from comics
        where photo_id = photos.id and subject_names[position] <> ''
        order by sequence_number desc limit 1
      ), ''),
      format('users/%s/photos/%s/subject-%s.jpg', photos.user_id, photos.id, position - 1),
      (select max(created_at) from comics where photo_id = photos.id)
    from photos, jsonb_array_elements(photos.subjects) with ordinality as items (subject, position);

    alter table photos drop column subjects;

    -- Nothing reads photo.jpg. The priority lets mail and push jobs go first.
    select graphile_worker.add_job(
      'delete_photo_file',
      json_build_object('key', format('users/%s/photos/%s/photo.jpg', user_id, id)),
      priority := 100
    ) from photos;
  `);
}

export async function down(database) {
  await database.raw(`
    -- The previous schema treats every stored photo as checked.
    delete from photos where id in (select photo_id from subjects where description is null);
    alter table photos add column subjects jsonb;
    update photos set subjects = (
      select jsonb_agg(
        jsonb_build_object('kind', kind, 'boundingBox', box, 'description', description)
        order by index
      ) from subjects where photo_id = photos.id
    );
    alter table photos alter column subjects set not null;
    drop table subjects;
  `);
}
