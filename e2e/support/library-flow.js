export const getComicPage = (app, { title }) =>
  app.getByRole('img', app.t('viewer:pageLabel', { title }));

export async function openComic(app, { title }) {
  await app.openTab('myComics');
  await app.pressItem(title);
}

export const openComicMenu = (app) => app.pressButton(app.t('viewer:moreActions'));

export async function chooseComicAction(app, label) {
  await openComicMenu(app);
  await app.getButton(label).last().click();
}

export const pressDialogButton = (app, name) =>
  app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function chooseShareAction(app, label) {
  await app.pressButton(app.t('export:actions.shareMenu'));
  await app.getButton(label).last().click();
}

/** Taps the center of the panel at `index` on the page, which opens the panel's menu. */
export async function tapPanel(app, comic, index) {
  const { x, y, width, height } = comic.panels[index].pageBox;
  const pageImage = getComicPage(app, comic);
  const size = await pageImage.boundingBox();
  const position = { x: (x + width / 2) * size.width, y: (y + height / 2) * size.height };
  await pageImage.tap({ position });
}
