const getDayAgo = (database) => database.raw("now() - interval '1 day'");

export async function recordCancellation(transaction, userId) {
  await transaction('freeRenderCancellations')
    .where({ userId })
    .where('canceledAt', '<', getDayAgo(transaction))
    .delete();
  await transaction('freeRenderCancellations').insert({ userId });
}

export async function countCancellationsInLastDay(database, userId) {
  const { count } = await database('freeRenderCancellations')
    .where({ userId })
    .where('canceledAt', '>=', getDayAgo(database))
    .count()
    .first();
  return Number(count);
}
