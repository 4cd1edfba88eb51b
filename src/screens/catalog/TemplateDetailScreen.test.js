import { screen } from '@testing-library/react-native';
import { CATALOG_HANDLERS } from '@test/fixtures/catalog';
import { getCurrentRoute, navigateTo, pressButton, renderApp } from '@test/render-app';

import { draft$ } from '@/state/draft';

async function openTemplate(templateId, options) {
  const app = await renderApp({ handlers: CATALOG_HANDLERS, ...options });
  await navigateTo('TemplateDetail', { templateId });
  return app;
}

test('a guest sees the name, the sample panels, the outline and the default style', async () => {
  await openTemplate('tokyo-detective');

  expect(await screen.findByRole('heading', { name: 'Tokyo Detective' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Sample panel \d of Tokyo Detective$/)).toHaveLength(3);
  expect(screen.getByText('The thief is a kitten.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Default style/ })).toHaveTextContent(/Manga Ink/);
});

test("pressing the template's own look opens that look", async () => {
  await openTemplate('tokyo-detective');

  await pressButton(/Only with this story/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'StyleDetail',
    params: { styleId: 'neon-noir' },
  });
});

test('a template without a look lists none', async () => {
  await openTemplate('best-friends');
  await screen.findByText('Default style');

  expect(screen.queryByText('Only with this story')).not.toBeOnTheScreen();
});

test('Use this starts the Create flow with the template and its default style', async () => {
  await openTemplate('tokyo-detective');

  await pressButton('Use this');

  expect(getCurrentRoute().name).toBe('CreatePhoto');
  expect(draft$.peek()).toMatchObject({ templateId: 'tokyo-detective', styleId: null });
});

test('opening a template records one view', async () => {
  const { api } = await openTemplate('best-friends');
  await screen.findByText('Use this');

  expect(api.getRequests('POST /analytics/events').flatMap(({ body }) => body.events)).toEqual([
    { name: 'template_viewed', properties: { templateId: 'best-friends' } },
  ]);
});

test('an unknown template records no view', async () => {
  const { api } = await openTemplate('retired-template');
  await screen.findByText('Go to Home');

  expect(api.getRequests('POST /analytics/events')).toEqual([]);
});

test('an unknown template links to Home', async () => {
  await openTemplate('retired-template');

  await pressButton('Go to Home');

  expect(getCurrentRoute().name).toBe('Home');
});

test('with no connection and no cached catalog, the offline state is shown', async () => {
  await openTemplate('best-friends', { isOnline: false });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
