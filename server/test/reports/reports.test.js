import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limiter.js';
import { runReportCommand } from '../../src/sharing/report-commands.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/reports.js', import.meta.url));
const TAKEN_DOWN = createErrorResponse(403, 'comic_taken_down');

const settings = { OPERATOR_EMAIL: 'operator@comics.test', RATE_LIMIT_MULTIPLIER: '1' };
const server = useTestServer(() => ({ settings }));
let user;
let comic;
let link;

const runCommand = (...commandArguments) => runReportCommand(server.context, commandArguments);
const postShare = () => user.request.post(`/comics/${comic.id}/share`);
const postAppReport = (report) => user.request.post(`/comics/${comic.id}/reports`).send(report);
const postLinkReport = (form) =>
  server.request.post(`/s/${link.slug}/report`).type('form').send(form);
const listReports = () => server.context.database('reports');

beforeAll(async () => {
  user = await server.signUp();
  comic = await user.renderComic();
});

beforeEach(async () => {
  await runCommand('reinstate', comic.id);
  await runCommand('dismiss', comic.id);
  await server.context.database('rateLimits').delete();
  link = (await postShare().expect(200)).body;
});

describe('a report from the app', () => {
  test('is stored once when the request is repeated', async () => {
    const report = { reason: 'offensive', comment: 'Panel 2' };

    await postAppReport(report).expect(204);
    await postAppReport(report).expect(204);

    expect(await listReports()).toMatchObject([{ comicId: comic.id, source: 'app', ...report }]);
  });

  test('is refused past the limit for one user', async () => {
    for (let count = 0; count < RATE_LIMITS.reportByUser.points; count += 1) {
      await postAppReport({ reason: 'other' }).expect(204);
    }

    expect((await postAppReport({ reason: 'other' })).status).toBe(429);
  });
});

describe('the report form of a link', () => {
  test('offers every reason, and needs no script', async () => {
    const { text } = await server.request.get(`/s/${link.slug}/report`).expect(200);

    expect(text).toMatch(/value="offensive".*value="privacy".*value="other"/s);
    expect(text).not.toContain('<script');
  });

  test('stores a report and keeps the link active', async () => {
    await postLinkReport({ reason: 'privacy', comment: ' That is me\0 ' }).expect(200);

    expect(await listReports()).toMatchObject([{ source: 'link', comment: 'That is me' }]);
    expect((await server.request.get(`/s/${link.slug}`)).status).toBe(200);
  });

  test.each([
    [{ comment: '</textarea>' }, /Choose what the problem is.*&lt;\/textarea&gt;/s],
    [{ reason: 'other', comment: 'x'.repeat(501) }, /checked.*x{501}.*to 500 characters/s],
  ])('names an invalid field and keeps the input (%#)', async (form, expectedPattern) => {
    const { text } = await postLinkReport(form).expect(400);

    expect(text).toMatch(expectedPattern);
    expect(await listReports()).toEqual([]);
  });

  test('states the retry delay past the limit for one address', async () => {
    for (let count = 0; count < RATE_LIMITS.reportByAddress.points; count += 1) {
      await postLinkReport({ reason: 'other' }).expect(200);
    }

    const { text } = await postLinkReport({ reason: 'other' }).expect(429);

    expect(text).toContain('Try again in 60 minutes.');
  });

  test('gives 410 once the link is revoked', async () => {
    await user.request.delete(`/comics/${comic.id}/share`).expect(204);

    expect((await postLinkReport({ reason: 'other' })).status).toBe(410);
  });
});

test('a burst of reports sends the operator one mail', async () => {
  await postAppReport({ reason: 'other' });
  await postLinkReport({ reason: 'other' });

  await server.drainJobs();

  expect(server.context.mailer.sentMessages).toMatchObject([
    { to: settings.OPERATOR_EMAIL, text: expect.stringContaining(`${comic.id}: 2.`) },
  ]);
});

describe("the operator's command", () => {
  test('lists a report with its comic and link', async () => {
    await postLinkReport({ reason: 'privacy', comment: 'That is me' });

    const { stdout } = await promisify(execFile)(process.execPath, [SCRIPT_PATH], {
      env: server.settings,
    });

    expect(stdout).toContain(`${comic.id}  "${comic.title}"  ${link.url}`);
    expect(stdout).toContain('link  privacy  "That is me"');
  });

  test("escapes the directional controls in users' text", async () => {
    await postLinkReport({ reason: 'other', comment: 'a\u202eb' });

    expect(await runCommand('list')).toContain(String.raw`"a\u202eb"`);
  });

  test.each(['url', 'slug'])('takes a link down by its %s', async (field) => {
    await runCommand('take-down', link[field]);

    expect((await server.request.get(`/s/${link.slug}`)).status).toBe(410);
  });

  test('takes down the new link too when it is given a revoked one', async () => {
    await user.request.delete(`/comics/${comic.id}/share`).expect(204);
    const { slug } = (await postShare()).body;

    await runCommand('take-down', link.url);

    expect((await server.request.get(`/s/${slug}`)).status).toBe(410);
  });

  test('saves the page for review', async () => {
    const path = (await runCommand('save-page', comic.id)).replace('Saved ', '');
    onTestFinished(() => rm(dirname(path), { recursive: true }));

    const { body } = await user.request.get(comic.pageImageUrl);
    expect((await readFile(path)).equals(body)).toBe(true);
  });

  test('deletes a comic', async () => {
    const { id } = await user.renderComic();

    await runCommand('delete', id);

    expect((await user.request.get(`/comics/${id}`)).status).toBe(404);
  });

  test.each([
    [['take-down', 'unknown'], 'No comic has the id, link or slug unknown.'],
    [['take-down'], 'Usage:'],
    [['constructor', 'unknown'], 'Usage:'],
  ])('refuses %j', async (commandArguments, expectedMessage) => {
    await expect(runCommand(...commandArguments)).rejects.toThrow(expectedMessage);
  });
});

describe('a comic that was taken down', () => {
  beforeEach(async () => {
    await postAppReport({ reason: 'other' });
    await runCommand('take-down', comic.id);
  });

  test('cannot be shared again', async () => {
    expect(await postShare()).toMatchObject(TAKEN_DOWN);
  });

  test.each(['pdf', 'pdf?layout=book', 'cover', 'social-image?format=story'])(
    'gives no %s',
    async (route) => {
      expect(await user.request.get(`/comics/${comic.id}/${route}`)).toMatchObject(TAKEN_DOWN);
    },
  );

  test('has isTakenDown and no shareSlug', async () => {
    expect(await user.getComic(comic.id)).toMatchObject({ isTakenDown: true, shareSlug: null });
  });

  test('has no open report', async () => {
    expect(await runCommand('list')).toBe('No open reports.');
  });
});
