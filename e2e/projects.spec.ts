import { LEVEL_RING } from '../test/jobs';
import { expect, test } from './fixtures';

test('a project is renamed from its menu, and found by its job and site', async ({ app, page }) => {
  await app.example('flange');
  await app.compute(LEVEL_RING);
  await app.tap('Export');
  await app.tap('PDF report');
  await app.choose('Details');
  await app.field('Job').fill('J-2041');
  await app.field('Site').fill('North Quay');
  await page.goto('/');
  await app.tap('More for Untitled project');
  await app.tap('Rename');
  await expect(app.field('Project name')).toBeFocused();
  await app.field('Project name').fill('Tank 4');
  await app.tap('Close');
  await expect(app.text('Discard what you typed?')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Save');
  await app.field('Search by name, job or site').fill('quay 2041');
  await expect(app.byId('project-row')).toHaveText([/^Tank 4J-2041 · North Quay/]);
});

test('projects in which nothing was entered do not pile up', async ({ app }) => {
  await app.newProject();
  await app.tap('Back');
  await app.tap('New project');
  await app.tap('Back');
  await expect(app.text('No projects yet')).toBeVisible();
});

test('a restore into full storage marks what is not saved, and no toast covers the warning', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.example('chimney');
  await page.goto('/');
  const backup = JSON.parse((await app.download(() => app.tap('Back up all projects'))).content);
  const [project] = backup.projects;
  backup.projects = [...'ABCDEFGHIJKL'].map((name) => ({ ...project, name }));
  await page.evaluate(
    (room) => {
      localStorage.clear();
      localStorage.room = 'x'.repeat(room);
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage[size] = 'x'.repeat(size);
        } catch {
          // Too large for what is left.
        }
      }
      localStorage.removeItem('room');
    },
    Math.round(8.9 * JSON.stringify(project).length),
  );
  await page.reload();
  const buffer = Buffer.from(JSON.stringify(backup));
  await app.pickFile('Open a project file', { name: 'backup.json', mimeType: 'application/json', buffer });
  await expect(page.getByRole('alertdialog')).toContainText(
    /8 projects added, 4 not saved.*"I", "J", "K", "L"/,
  );
  await app.tap('OK');

  await app.field('Search by name, job or site').fill('L');
  await expect(app.byId('project-row').filter({ hasText: /^L/ })).toContainText('Not saved');
  await app.tap('More for L');
  await app.tap('Duplicate');
  const toast = await app.text('Duplicated as "L (copy)"').boundingBox();
  const retry = await app.button('Retry').boundingBox();
  expect(toast.y).toBeGreaterThan(retry.y + retry.height);
});
