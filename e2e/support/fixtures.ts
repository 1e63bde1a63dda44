import {test as baseTest, expect} from '@playwright/test';
import {startScratchBackend} from '../../dev/backend/scratch-backend';
import {createPhoneDriver} from '../../dev/phone-driver';
import {servePreviewBuild} from '../../dev/preview/vite';

export {expect};

export const test = baseTest.extend({
  backendOptions: [{}, {option: true}],

  async backend({backendOptions}, provideFixture) {
    const backend = await startScratchBackend(
      process.env.TEMPLATE_DATABASE_URL,
      backendOptions,
    );
    backend.metServer.mode = 'fixed';
    await provideFixture(backend);
    await backend.stopServer();
  },

  /** Opens the app in a new browser context, signed in when `account` is given. A console error fails the test. */
  async openPhone({browser, backend}, provideFixture) {
    const preview = await servePreviewBuild(
      process.env.PREVIEW_DIRECTORY,
      backend.url,
    );
    const pages = [];
    const consoleErrors = [];

    await provideFixture(async (account, deviceState = {}) => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      collectConsoleErrors(page, consoleErrors);
      const phone = createPhoneDriver(page);
      await page.goto(`${preview.url}phone.html`);
      await phone.setDeviceState(deviceState);
      if (account) {
        await phone.signIn(account);
      }
      return {
        ...phone,
        temperature: page.getByTestId('water-temperature'),
        dipRows: page.getByTestId('dip-row'),
        spotRows: page.getByTestId('spot-row'),
        sheet: page.getByRole('dialog'),
        async advanceClock(durationMs) {
          backend.advanceClock(durationMs);
          await phone.setDeviceState({clockOffsetMs: backend.clock.offsetMs});
        },
        /** Taps `name`, and taps the same point again as soon as `appearingText` is on the page. */
        async doubleTapControl(name, appearingText) {
          await phone.findControl(name).click({trial: true});
          await phone.findControl(name).evaluate(async (element, text) => {
            const {x, y, width, height} = element.getBoundingClientRect();
            element.click();
            while (!document.body.innerText.includes(text)) {
              await new Promise(resolve => setTimeout(resolve));
            }
            document.elementFromPoint(x + width / 2, y + height / 2).click();
          }, appearingText);
        },
        async pickSpot(query, name) {
          await page.getByRole('searchbox').fill(query);
          await page
            .getByTestId('spot-row')
            .filter({hasText: name})
            .first()
            .click();
        },
      };
    });

    await Promise.all(pages.map(page => page.context().close()));
    await preview.stopServer();
    expect(consoleErrors).toEqual([]);
  },
});

export function collectConsoleErrors(page, consoleErrors) {
  page.on('pageerror', error => consoleErrors.push(error.message));
  page.on('console', message => {
    // Chromium itself logs every 4xx and 5xx response of the API.
    if (
      message.type() === 'error' &&
      !message.location().url.includes('/api/')
    ) {
      consoleErrors.push(message.text());
    }
  });
}

export async function createPaidAccount(backend, accountOptions) {
  const account = await backend.createAccount(accountOptions);
  await account.api.startTrial();
  return {...account, user: await account.api.getUser()};
}
