import { expect, test } from '~/test/e2e/support/fixtures';

test('dragging across two compared photos moves their divider', async ({ sampleApp: app }) => {
  await app.openClient('Ana Ruiz');
  await app.pressControl('tab', 'Progress');
  await app.pressButton(app.messages.progress.compare);
  await app.pressControl('tab', app.messages.progress.slider);
  const photo = app.page.getByRole('img', { name: 'After', exact: true });
  await photo.hover({ position: { x: 300, y: 100 } });
  const { x, y, width } = await photo.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 4, y + 100, { steps: 10 });
  await app.page.mouse.up();
  await expect(app.page.getByRole('slider')).toHaveAttribute('aria-valuetext', '25%');
});
