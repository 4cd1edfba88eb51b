import { TEST_PASSWORD } from '../../server/test/support/api-client.js';

export const spendFreeCredits = (user) => Promise.all([user.renderComic(), user.renderComic()]);

export async function submitSignIn(app, { email, password = TEST_PASSWORD }) {
  await app.fillField(app.t('auth:email'), email);
  await app.fillField(app.t('auth:password'), password);
  await app.pressButton(app.t('signIn'));
}
