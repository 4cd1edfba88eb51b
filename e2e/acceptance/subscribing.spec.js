import { spendFreeCredits } from '../support/account-flow.js';
import { getRenderButton, launchOnOptions, waitForNewComic } from '../support/create-flow.js';
import { expect, test } from '../support/fixtures.js';

test.beforeEach(async ({ app, user }) => {
  await spendFreeCredits(user);
  expect(await user.getCreditCount()).toBe(0);
  await launchOnOptions(app, user);
  await getRenderButton(app).click();
});

test('5. Paywall', async ({ page, user }) => {
  await expect(page.getByRole('radio')).toHaveText([
    /Yearly.*€39\.99/,
    /Monthly.*€9\.99/,
    /Weekly.*€3\.99/,
  ]);
  expect(await user.getAccount()).toMatchObject({ isPro: false, freeCreditsLeft: 0 });
});

test('6. Render after subscribing', async ({ app, user, fakeModels }) => {
  await fakeModels.holdPanels();
  await app.getByRole('radio', /Monthly/).click();

  const { id } = await waitForNewComic(app, () => app.pressButton('Continue'));

  await app.waitForText('Panel 1 of 4');
  expect(await user.getAccount()).toMatchObject({ isPro: true, proPlan: 'monthly' });
  expect(await user.getComic(id)).toMatchObject({ status: 'rendering', creditUsed: 'pro' });
});
