// Earlier thumbnails have blurred bars. A key without a file is composed on its first request, and
// a comic without a page needs no key. The old file is pruned then, or with the comic.
export async function up(database) {
  await database.raw(`
    update comics set
      revision = revision + 1,
      thumbnail_image_key = case when page_image_key is not null
        then format('users/%s/comics/%s/thumbnail-%s.jpg', user_id, id, revision + 1)
      end
    where thumbnail_image_key is not null
  `);
}

// Either key opens in the previous schema.
export async function down() {}
