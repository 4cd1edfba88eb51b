export async function insertEvents(database, events) {
  await database('analyticsEvents').insert(
    events.map(({ name, properties = {} }) => ({ name, properties: JSON.stringify(properties) })),
  );
}
