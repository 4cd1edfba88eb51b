import { expectLoadedImage } from '../support/app-driver.js';
import { expect, test } from '../support/fixtures.js';

async function expectOpenDetail(app, name) {
  await expect(app.getByRole('heading', name).first()).toBeVisible();
  await expectLoadedImage(app.getByRole('img', `Sample panel 1 of ${name}`));
  await expect(app.getButton('Use this')).toBeEnabled();
  await expect(app.getButton('Sign in')).toBeHidden();
  await expect(app.getButton('Restore purchases')).toBeHidden();
}

test('1. Welcome tour', async ({ app, page, request, apiServer }) => {
  const templates = await (await request.get(`${apiServer.url}/templates`)).json();

  await app.launchApp({ isTourSeen: false });
  await expect(app.getByRole('heading', 'Start with one photo')).toBeInViewport();
  await app.pressButton('Next');
  await expect(app.getByRole('heading', 'One line becomes a whole book')).toBeInViewport({
    ratio: 1,
  });
  await app.pressButton('Next');
  await expect(app.getByRole('heading', 'Share it with one link')).toBeInViewport({ ratio: 1 });
  await app.pressButton('Get started');

  await expect(app.getText('2 free left')).toBeInViewport();
  await expectLoadedImage(page.getByRole('button', { name: templates[0].tagline }));
  await expect(page.getByRole('button', { name: templates[1].tagline })).toBeInViewport();
});

test('2. Browsing as a guest', async ({ app }) => {
  await app.launchApp();

  await app.pressItem('Best Friends');
  await expectOpenDetail(app, 'Best Friends');
  await app.waitForText('Default style');
  await app.waitForText('The story');

  await app.pressButton('Back');
  await app.pressButton('Anime');
  await expectOpenDetail(app, 'Anime');
});
