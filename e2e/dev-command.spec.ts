import {createScratchDatabase, dropDatabase} from '../dev/backend/databases';
import {spawnEntry} from '../dev/backend/server-process';
import {collectConsoleErrors, expect, test} from './support/fixtures';

test.use({viewport: {width: 1280, height: 900}, colorScheme: null});

test('npm run dev creates its database, and its panel controls the phone', async ({
  page,
}) => {
  test.slow();
  const databaseUrl = await createScratchDatabase(
    process.env.TEMPLATE_DATABASE_URL,
  );
  await dropDatabase(databaseUrl);
  const command = spawnEntry(['dev/main.ts', '--preview'], {
    DATABASE_URL: databaseUrl,
    PORT: '0',
  });
  const consoleErrors = [];
  collectConsoleErrors(page, consoleErrors);
  try {
    await expect
      .poll(command.getOutput, {timeout: 90_000})
      .toContain('Preview:');
    await page.goto(/Preview: (\S+)/.exec(command.getOutput())[1]);
    const phone = page.frameLocator('iframe');
    await expect(page.getByText('The forecast is sample data')).toBeVisible();
    await page.getByRole('button', {name: 'Sign in demo account'}).click();
    await expect(phone.getByText('Next 24 hours')).toBeVisible();
    await page.getByLabel('Network').selectOption('offline');
    await page.getByRole('button', {name: '+30 min'}).click();
    await expect(
      phone.getByText(/Offline – updated 3\d min ago/),
    ).toBeVisible();
    await page.getByLabel('Theme').selectOption('dark');
    await expect(phone.getByText('Next 24 hours')).toHaveCSS(
      'color',
      'rgb(237, 244, 249)',
    );

    await phone.getByRole('button', {name: 'Log dip'}).click();
    await phone.getByRole('button', {name: 'Save'}).click();
    await expect(phone.getByTestId('dip-row').first()).toHaveAccessibleName(
      /not synced yet/,
    );
    for (const name of ['Plan', 'Groups', 'Settings']) {
      await phone.getByRole('tab', {name}).click();
    }
    expect(consoleErrors).toEqual([]);
  } finally {
    await page.close();
    await command.killProcess();
    await dropDatabase(databaseUrl);
  }
});
