import type {Page} from '@playwright/test';
import type {SignInResponse} from '../models';
import type {DeviceState} from './fakes/device-state';

type Role = Parameters<Page['getByRole']>[0];

/** Operates phone.html in Playwright, for the browser tests and the benchmarks. */
export function createPhoneDriver(page: Page) {
  const findControl = (name: string | RegExp, role: Role = 'button') =>
    page.getByRole(role, {name, exact: true}).last();
  return {
    page,
    findControl,
    findText: (text: string | RegExp) =>
      page.getByText(text).filter({visible: true}).last(),
    findField: (label: string) =>
      page.locator(`input[aria-label="${label}"]:visible`),
    tapControl: (name: string | RegExp, role?: Role) =>
      findControl(name, role).click(),
    openTab: (name: string) => findControl(name, 'tab').click(),
    goBack: () => page.getByLabel(/back$/i).filter({visible: true}).click(),
    getDeviceState: () =>
      page.evaluate(() => window.phoneControls.device.getState()),
    setDeviceState: (patch: Partial<DeviceState>) =>
      page.evaluate(
        value => window.phoneControls.device.setState(value),
        patch,
      ),
    simulateForeground: () =>
      page.evaluate(() => window.phoneControls.simulateForeground()),
    async signIn({token, user}: SignInResponse): Promise<void> {
      await page.evaluate(
        credentials => window.phoneControls.writeCredentials(credentials),
        {token, user},
      );
      await page.reload();
    },
    /** Waits until a value in the app's storage contains `text`. */
    waitForStoredText: (text: string) =>
      page.evaluate(async expectedText => {
        const {storage} = window.phoneControls;
        while (
          !(
            await Promise.all((await storage.getAllKeys()).map(storage.getItem))
          )
            .join()
            .includes(expectedText)
        ) {
          await new Promise(resolve => setTimeout(resolve, 50));
        }
      }, text),
  };
}

export type PhoneDriver = ReturnType<typeof createPhoneDriver>;
