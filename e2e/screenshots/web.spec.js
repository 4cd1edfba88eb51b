import { signUp } from '../../server/test/support/api-client.js';
import { API_URL } from '../support/locations.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

async function submitForm(page) {
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

testInEachLanguage('shows the legal pages', async ({ page, captureScreen }) => {
  for (const pageName of ['privacy', 'terms']) {
    await page.goto(`${API_URL}/${pageName}`);
    await captureScreen(`web-${pageName}`);
  }
  await captureScreen('web-terms-end', { isScrolledToEnd: true });
});

testInEachLanguage(
  'shows the account deletion pages',
  async ({ page, captureScreen, apiServer, consoleMonitor }) => {
    const { email } = await signUp(apiServer.url);
    await page.goto(`${API_URL}/delete-account`);
    await captureScreen('web-deletion');

    const urlPromise = apiServer.waitForOutputLine(`${API_URL}/delete-account/confirm`);
    await page.getByRole('textbox').fill(email);
    await submitForm(page);
    await captureScreen('web-deletion-sent');

    const confirmationUrl = await urlPromise;
    await page.goto(confirmationUrl);
    await captureScreen('web-deletion-confirm');
    await submitForm(page);
    await captureScreen('web-deletion-done');

    consoleMonitor.allowFailedRequests(410);
    await page.goto(confirmationUrl);
    await captureScreen('web-deletion-expired');
  },
);

testInEachLanguage(
  'shows the link page',
  async ({ page, captureScreen, user, locale, consoleMonitor }) => {
    const comic = await user.renderComic({ captionLang: locale, subjectNames: ['Eileen'] });
    const { url } = (await user.request.post(`/comics/${comic.id}/share`)).body;
    await page.goto(url);
    await captureScreen('web-link');
    await captureScreen('web-link-end', { isScrolledToEnd: true });

    await page.goto(`${url}/report`);
    await captureScreen('web-report');
    await page.getByRole('radio').first().check();
    await submitForm(page);
    await captureScreen('web-report-sent');

    consoleMonitor.allowFailedRequests(410);
    await user.request.delete(`/comics/${comic.id}/share`);
    await page.goto(url);
    await captureScreen('web-link-revoked');
  },
);
