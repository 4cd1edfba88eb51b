import { describe, expect, test } from 'vitest';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { getLegalDocument } from '../../src/legal/legal-documents.js';
import { useTestServer } from '../support/test-server.js';

const settings = {
  OPERATOR_NAME: 'Ink & <Paper> Ltd',
  OPERATOR_ADDRESS: '1 Test Street',
  OPERATOR_EMAIL: 'privacy@comics.test',
  MODEL_PROVIDER_NAME: 'Test Hosting',
};
const server = useTestServer(() => ({ settings }));

const getLocalizedResponse = (path, language) =>
  server.request.get(path).set('Accept-Language', language).expect(200);

const getPlainText = (html) =>
  html
    .replace(/<.*?>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');

describe.each(['privacy', 'terms'])('%s', (name) => {
  test.each(APP_LANGUAGES)(
    'has the same text in the API and on the page in %s',
    async (language) => {
      const { body } = await getLocalizedResponse(`/legal/${name}`, language);

      const pageText = getPlainText((await getLocalizedResponse(`/${name}`, language)).text);

      const texts = body.sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]);
      expect([body.title, ...texts].filter((text) => !pageText.includes(text))).toEqual([]);
    },
  );

  test('refers to the store page when the settings name no operator', () => {
    const configuration = { operator: {}, publicUrl: 'https://comics.test' };

    const { sections } = getLegalDocument(name, 'en', configuration);

    expect(JSON.stringify(sections)).not.toContain('undefined');
    expect(sections.at(-1).paragraphs).toEqual([
      'Panelkin is run by the publisher named on the app’s store page.',
      'You’ll find the contact details on the app’s store page.',
    ]);
  });
});

describe.each(['/privacy', '/terms', '/delete-account'])('the page %s', (path) => {
  test("shows the operator's name escaped, with the address and the contact", async () => {
    const { text } = await getLocalizedResponse(path, 'en');

    expect(text).toMatch(/Ink &amp; &lt;Paper&gt; Ltd.*1 Test Street.*privacy@comics\.test/s);
  });

  test('prefers the lang parameter to Accept-Language', async () => {
    const { text } = await getLocalizedResponse(`${path}?lang=ja`, 'de');

    expect(text).toContain('<html lang="ja">');
  });

  test('keeps the lang parameter in its links', async () => {
    const { text } = await getLocalizedResponse(`${path}?lang=ja`, 'de');

    expect(text).toContain('href="/terms?lang=ja"');
  });

  test('ignores an unknown lang parameter', async () => {
    expect((await getLocalizedResponse(`${path}?lang=xx`, 'de')).text).toContain(
      '<html lang="de">',
    );
  });
});

test('the privacy policy names the provider of the models', async () => {
  expect((await getLocalizedResponse('/privacy', 'en')).text).toContain(
    'run for us by Test Hosting.',
  );
});
