import fc from 'fast-check';

import { createListRows } from './list-rows';

const createEpisode = (id, seriesId, fields) => ({ id, seriesId, status: 'done', ...fields });

const listRowIds = (rows) => rows.map(({ comics }) => comics.map(({ id }) => id).join(''));

test('a series is at the position of its newest episode, and leaves no gap above it', () => {
  const seriesIds = { a: 'a', b: 'series', c: 'c', d: 'd', e: 'series' };
  const comics = Object.entries(seriesIds).map(([id, seriesId]) => createEpisode(id, seriesId));

  expect(listRowIds(createListRows(comics, false))).toEqual(['ac', 'be', 'd']);
});

test('comics that were cached without a seriesId are not one series', () => {
  const rows = createListRows([createEpisode('a'), createEpisode('b')], true);

  expect(rows).toMatchObject([{ type: 'comics' }]);
});

test('a failed attempt is not counted as an episode', () => {
  const comics = [createEpisode('a', 'series', { status: 'failed' }), createEpisode('b', 'series')];

  expect(createListRows(comics, false)).toMatchObject([{ type: 'series', episodeCount: 1 }]);
});

test('a series has the seriesTitle of its first episode, which a rename updates', () => {
  const comics = [
    createEpisode('b', 'series', { seriesTitle: 'Old title' }),
    createEpisode('a', 'series', { seriesTitle: 'New title' }),
  ];

  expect(createListRows(comics, false)).toMatchObject([{ title: 'New title' }]);
});

test('the last remaining episode is in a grid row, whatever its cached count', () => {
  const rows = createListRows([createEpisode('a', 'series', { episodeCount: 2 })], false);

  expect(rows).toMatchObject([{ type: 'comics' }]);
});

test('every comic is in exactly one row', () => {
  const property = fc.property(fc.array(fc.nat(8)), fc.boolean(), (seriesIds, hasNextPage) => {
    const comics = seriesIds.map((seriesId, index) => createEpisode(index, seriesId));

    const shownComics = createListRows(comics, hasNextPage).flatMap((row) => row.comics);

    expect(shownComics.sort((first, second) => first.id - second.id)).toEqual(comics);
  });
  fc.assert(property, { seed: 1 });
});
