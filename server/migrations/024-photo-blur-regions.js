export async function up(database) {
  await database.raw(`
    -- The region of the photo that crop_key shows. Null for older rows.
    alter table subjects add column crop_box jsonb;
    -- For a photo whose subjects have no crop_box: the boxes of the sharp faces in its reference
    -- that belong to no subject. Null until a render has searched for them.
    alter table photos add column unassigned_faces jsonb;
  `);
}

export async function down(database) {
  await database.raw(`
    alter table subjects drop column crop_box;
    alter table photos drop column unassigned_faces;
  `);
}
