import {
  createGroupPhoto,
  createPersonAndPetPhoto,
  readFixture,
} from '../../server/test/support/photo-fixtures.js';
import {
  addPhoto,
  choosePhoto,
  openCreate,
  renderFromPhotoStep,
  seedCharacters,
} from '../support/create-flow.js';
import { expect, test } from '../support/fixtures.js';
import { sharp } from '../support/server-packages.js';

test('renders a comic from two photos', async ({ app, user }) => {
  await app.launchApp({ user });
  await openCreate(app);
  await choosePhoto(app, await readFixture('astronaut.jpg'));
  await addPhoto(app, await createPersonAndPetPhoto());
  await app.waitForText('3 of 6 characters');
  await app.pressButton('Adjust Person 2');
  await app.pressButton('Remove Person 2');

  const { id } = await renderFromPhotoStep(app);

  expect(await user.waitForComic(id)).toMatchObject({
    status: 'done',
    subjects: [{ kind: 'person' }, { kind: 'pet' }],
  });
});

test('renders a second comic from saved characters', async ({ app, user }) => {
  const firstComic = await seedCharacters(user);
  await app.launchApp({ user });
  await openCreate(app);
  await app.getByRole('checkbox', 'Mia').click();
  await app.getByRole('checkbox', 'Rex').click();

  const { id } = await renderFromPhotoStep(app);

  expect(await user.waitForComic(id)).toMatchObject({
    status: 'done',
    subjectNames: ['Mia', 'Rex'],
    subjects: firstComic.subjects,
  });
});

test('detects four of eight subjects after a rotation and a crop', async ({
  app,
  page,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests(422);
  await app.launchApp();
  await openCreate(app);
  await choosePhoto(
    app,
    await sharp(await createGroupPhoto(8))
      .rotate(-90)
      .toBuffer(),
  );
  await app.pressButton('Crop and rotate');
  await app.pressButton('Rotate');

  const frame = page.getByTestId('box-frame');
  await expect.poll(async () => (await frame.boundingBox()).height).toBeLessThan(200);
  const { x, y, width, height } = await frame.boundingBox();
  await page.mouse.move(x + width, y + height);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height, { steps: 10 });
  await page.mouse.up();
  await app.pressButton('Done');

  await app.waitForText('4 characters found');
});
