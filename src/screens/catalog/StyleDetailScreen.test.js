import { screen } from '@testing-library/react-native';
import { CATALOG_HANDLERS } from '@test/fixtures/catalog';
import { getCurrentRoute, navigateTo, pressButton, renderApp } from '@test/render-app';

import { draft$ } from '@/state/draft';

async function openStyle(styleId) {
  await renderApp({ handlers: CATALOG_HANDLERS });
  await navigateTo('StyleDetail', { styleId });
}

test('a guest sees the name, the description and the sample panels', async () => {
  await openStyle('anime');

  expect(await screen.findByRole('heading', { name: 'Anime' })).toBeOnTheScreen();
  expect(screen.getByText('Description of anime.')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Sample panel \d of Anime$/)).toHaveLength(3);
});

test('Use this on a global style starts the Create flow without a template', async () => {
  await openStyle('manga-ink');

  await pressButton('Use this');

  expect(getCurrentRoute().name).toBe('CreatePhoto');
  expect(draft$.peek()).toMatchObject({ templateId: null, styleId: 'manga-ink' });
});

test('Use this on a look also chooses the template that owns it', async () => {
  await openStyle('neon-noir');

  await pressButton('Use this');

  expect(draft$.peek()).toMatchObject({ templateId: 'tokyo-detective', styleId: 'neon-noir' });
});

test('pressing a template that defaults to the style opens that template', async () => {
  await openStyle('cartoon');

  await pressButton(/Best Friends/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'TemplateDetail',
    params: { templateId: 'best-friends' },
  });
});

test('an unknown style is reported as no longer available', async () => {
  await openStyle('retired-style');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
