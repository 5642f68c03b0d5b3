import path from 'node:path';
import {expect, test} from './support/fixtures';

const IMAGE_PATH = path.join(__dirname, '../../docs/images/tablet.png');

test('an administrator uploads a plan, places a door and pans the zoomed plan', async ({
  app,
  page,
}) => {
  async function dragPointer(from: {x: number; y: number}, offsetX: number) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(from.x + offsetX, from.y, {steps: 10});
    await page.mouse.up();
  }

  async function getPinCenter(name: string) {
    const pin = await app.getButton(name).elementHandle();
    await pin?.waitForElementState('stable');
    const {
      x = 0,
      y = 0,
      width = 0,
      height = 0,
    } = (await pin?.boundingBox()) ?? {};
    return {x: Math.round(x + width / 2), y: Math.round(y + height / 2)};
  }

  await app.signIn();
  await app.openArea('Doors');
  await app.getButton('Add a floor plan').click();
  await app.getField('Name').fill('Basement');
  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton('Choose an image').click();
  await (await fileChooser).setFiles(IMAGE_PATH);
  await app.getButton('Add a door or camera').click();
  await app.confirmSheet('Boardroom');
  await expect(app.getSheet()).toBeHidden();

  const start = await getPinCenter('Boardroom');
  await dragPointer(start, 60);
  await expect
    .poll(() => getPinCenter('Boardroom'))
    .toEqual({...start, x: start.x + 60});

  await app.getButton('Move up').click();
  await expect
    .poll(async () => (await getPinCenter('Boardroom')).y)
    .toBe(start.y - 12);

  await app.getButton('Save plan').click();
  await expect(app.getButton('Boardroom, Locked')).toBeVisible();
  await app.getButton('Zoom in').click();
  await expect(app.getButton('Zoom out')).toBeEnabled();
  const zoomed = await getPinCenter('Boardroom, Locked');
  await dragPointer({x: zoomed.x - 80, y: zoomed.y}, -60);
  await expect
    .poll(async () => (await getPinCenter('Boardroom, Locked')).x)
    .toBeLessThan(zoomed.x - 30);
});
