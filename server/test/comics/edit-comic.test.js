import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { listOrphanedFileNames, startStalledComic } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const UNPRINTABLE_CHARACTER = '𓀀';

const server = useTestServer();
let user, path, comic;

// The tests edit one comic sequentially, and each starts from its current state.
beforeAll(async () => {
  user = await server.signUp();
  path = `/comics/${(await user.renderComic()).id}`;
});

beforeEach(async () => {
  await server.drainJobs();
  comic = (await user.request.get(path)).body;
});

const editDetails = (changes) => user.request.patch(path).send(changes);
const editPanel = (changes, index = 1) =>
  user.request.patch(`${path}/panels/${index}`).send(changes);
const createBalloon = (text, fields) => ({ speakerIndex: 0, kind: 'speech', text, ...fields });
const downloadImage = async (url) => (await user.request.get(url).expect(200)).body;
const getComic = () => user.getComic(comic.id);

describe.each([
  ['title', (text) => editDetails({ title: text }), ({ title }) => title],
  ['caption', (text) => editPanel({ captionText: text }), ({ panels }) => panels[1].captionText],
  [
    'balloon',
    (text) => editPanel({ balloons: [createBalloon(text)] }),
    ({ panels }) => panels[1].balloons[0].text,
  ],
  [
    'sound effect',
    (text) => editPanel({ soundEffect: text }),
    ({ panels }) => panels[1].soundEffect,
  ],
])('editing the %s', (name, editText, getText) => {
  const createText = (suffix) => `${name.slice(0, 5)} ${suffix}`;

  test('saves the text as typed and recomposes the page', async () => {
    const originalPage = await downloadImage(comic.pageImageUrl);

    const { body } = await editText(` ${createText('& <3')} `).expect(200);

    expect(getText(body)).toBe(createText('& <3'));
    expect((await downloadImage(body.pageImageUrl)).equals(originalPage)).toBe(false);
  });

  test('makes no image request and takes no credit', async () => {
    await editText(createText('again')).expect(200);

    expect(server.listModelRequests('image')).toEqual([]);
    expect(await user.getCreditCount()).toBe(1);
  });

  test('to unsafe text is refused and changes nothing', async () => {
    expect(await editText('Much gore')).toMatchObject(createErrorResponse(422, 'unsafe'));
    expect(await getComic()).toEqual(comic);
  });

  test('to text that no font can print names the character', async () => {
    const { status, body } = await editText(`Hi ${UNPRINTABLE_CHARACTER}`);

    expect(status).toBe(422);
    expect(body.error).toMatchObject({
      code: 'unprintable_text',
      character: UNPRINTABLE_CHARACTER,
    });
  });
});

describe('a panel', () => {
  test('accepts an empty caption, balloon list and sound effect', async () => {
    const { body } = await editPanel({ captionText: '', balloons: [], soundEffect: '' }).expect(
      200,
    );

    expect(body.panels[1]).toMatchObject({ captionText: '', balloons: [], soundEffect: null });
  });

  test('gets a new lettered image, and the others keep theirs', async () => {
    const { body } = await editPanel({ captionText: 'New lettering' });

    const changes = body.panels.map(
      (panel, index) => panel.letteredImageUrl !== comic.panels[index].letteredImageUrl,
    );
    expect(changes).toEqual([false, true, false, false]);
  });

  test('positions a balloon that has no box', async () => {
    const { body } = await editPanel({ balloons: [createBalloon('Over here', { box: null })] });

    expect(body.panels[1].balloons[0].box.width).toBeGreaterThan(0);
  });

  test('keeps the position of a moved balloon, without a safety check', async () => {
    const { body } = await editPanel({ captionText: '', balloons: [createBalloon('Hi')] });
    const [balloon] = body.panels[1].balloons;
    const box = { ...balloon.box, x: 0.6, y: 0.08 };
    server.fakeModels.resetState();

    const { body: moved } = await editPanel({ balloons: [{ ...balloon, box }] }).expect(200);

    expect(moved.panels[1].balloons[0].box.x).toBeCloseTo(box.x, 1);
    expect(server.listModelRequests('safety')).toEqual([]);
  });

  test('refuses lettering that does not fit', async () => {
    const balloons = Array(4).fill(createBalloon('WOW '.repeat(22), { kind: 'shout' }));

    expect(await editPanel({ balloons })).toMatchObject(
      createErrorResponse(422, 'text_does_not_fit'),
    );
  });

  test('refuses a speaker who is not a subject of the comic', async () => {
    expect(await editPanel({ balloons: [createBalloon('Hi', { speakerIndex: 1 })] })).toMatchObject(
      createErrorResponse(400, 'invalid_request'),
    );
  });

  test('beyond the last is not found', async () => {
    expect(await editPanel({ captionText: 'Hi' }, 4)).toMatchObject(
      createErrorResponse(404, 'not_found'),
    );
  });
});

test('a dedication keeps its line breaks and leaves the page as it is', async () => {
  const { body } = await editDetails({ dedication: ' For Mia, \r\nwith love\n' }).expect(200);

  expect(body).toMatchObject({
    dedication: 'For Mia,\nwith love',
    pageImageUrl: comic.pageImageUrl,
  });
});

test('a chosen cover panel gives a new thumbnail', async () => {
  const { body } = await editDetails({ coverPanelIndex: 0 }).expect(200);

  expect(body.coverPanelIndex).toBe(0);
  expect(body.thumbnailUrl).not.toBe(comic.thumbnailUrl);
});

test.each([
  ['a title of invisible characters', { title: '\u200b \u2060' }],
  ['a dedication of seven lines', { dedication: 'a\nb\nc\nd\ne\nf\ng' }],
  ['a cover panel that does not exist', { coverPanelIndex: 4 }],
])('%s is refused', async (_, changes) => {
  expect(await editDetails(changes)).toMatchObject(createErrorResponse(400, 'invalid_request'));
});

test('a repeated edit keeps the page', async () => {
  const { body } = await editDetails({ title: comic.title }).expect(200);

  expect(body).toEqual(comic);
});

test('simultaneous edits are all kept, with one page in storage', async () => {
  const captions = ['One', 'Two', 'Three', 'Four'];

  await Promise.all(
    captions.map((captionText, index) => editPanel({ captionText }, index).expect(200)),
  );
  await server.drainJobs();

  const editedComic = await getComic();
  expect(editedComic.panels.map(({ captionText }) => captionText)).toEqual(captions);
  expect(await listOrphanedFileNames(server, editedComic)).toEqual([]);
});

describe('when the safety check cannot answer in the request', () => {
  const delayChecks = () => server.fakeModels.addRule({ task: 'safety', action: 'unavailable' });

  async function finishChecks() {
    server.fakeModels.resetState();
    await server.drainJobs();
    return getComic();
  }

  test('the edit is accepted, and shows only once it is checked', async () => {
    delayChecks();

    const { body } = await editDetails({ title: 'Later' }).expect(202);

    expect(body).toMatchObject({ title: comic.title, isUpdating: true });
    expect(await finishChecks()).toMatchObject({ title: 'Later', isUpdating: false });
  });

  test('a later edit is applied after it', async () => {
    delayChecks();
    await editDetails({ title: 'First' }).expect(202);
    server.fakeModels.resetState();

    await editDetails({ title: 'Second' });

    expect((await finishChecks()).title).toBe('Second');
  });

  test('an unsafe edit changes nothing and is reported', async () => {
    delayChecks();

    await editDetails({ title: 'Much gore' }).expect(202);

    expect(await finishChecks()).toMatchObject({
      title: comic.title,
      pageImageUrl: comic.pageImageUrl,
      updateFailureCode: 'unsafe',
    });
  });
});

test.each([
  ['the title', '', { title: 'Too early' }],
  ['a caption', '/panels/0', { captionText: 'Too early' }],
])('an edit of %s during the render is refused', async (_, subpath, changes) => {
  const { id } = await startStalledComic(server, user);

  const response = await user.request.patch(`/comics/${id}${subpath}`).send(changes);
  await user.request.post(`/comics/${id}/cancel`);

  expect(response).toMatchObject(createErrorResponse(409, 'comic_not_finished'));
});
