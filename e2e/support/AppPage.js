import { createI18n, resolveLanguage } from '../../src/locales/i18n';
import { API_URL } from './servers';

const CURRENT_TIME = new Date('2027-01-09T10:00:00Z');
// Covers a sheet's presentation, which is the longest transition.
const TRANSITION_TIMEOUT_MS = 600;

/** Drives the browser preview. `t` gives labels in the language of the Playwright project. */
export class AppPage {
  constructor(page, { locale, screenshotDirectory }) {
    this.page = page;
    this.screenshotDirectory = screenshotDirectory;
    this.t = createI18n(resolveLanguage(new Intl.Locale(locale).language)).t;
  }

  /** Opens Home on Saturday 2027-01-09. docs/services.md lists the `urlParameters`. */
  async openHome(urlParameters = {}) {
    await this.page.clock.setSystemTime(CURRENT_TIME);
    await this.page.goto(`/?${new URLSearchParams({ apiUrl: API_URL, ...urlParameters })}`);
    await this.waitForHeading(this.t('common.appName'));
  }

  /** Opens Review on the fake extractor's `response`, or on its canned timetable. */
  async openReview(response, urlParameters = {}) {
    await this.openHome({ extractor: 'canned', ...urlParameters });
    if (response) {
      await this.page.evaluate(
        (value) => window.previewServices.extractor.setResponse(value),
        response,
      );
    }
    await this.extractText('Spring timetable');
    await this.waitForHeading(this.t('review.title'));
  }

  async extractText(text) {
    await this.pressButton(new RegExp(`^${this.t('paste.title')}`));
    await this.page.getByLabel(this.t('paste.fieldLabel')).fill(text);
    await this.pressButton(this.t('paste.extract'));
  }

  async waitForHeading(name) {
    await this.page.getByRole('heading', { name, exact: true }).waitFor();
  }

  /** Presses the last match, which is the one in the topmost sheet or dialog. */
  async pressControl(role, name) {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async pressButton(name) {
    await this.pressControl('button', name);
  }

  async setColorScheme(colorScheme) {
    await this.page.emulateMedia({ colorScheme });
    await this.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  }

  /** Writes the current state as `<name>-light.png` and `<name>-dark.png`. */
  async saveScreenshots(name) {
    // The page can miss a change of colour scheme that arrives while it is still rendering.
    await this.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    for (const colorScheme of ['dark', 'light']) {
      await this.setColorScheme(colorScheme);
      await this.page.screenshot({
        path: `${this.screenshotDirectory}/${name}-${colorScheme}.png`,
      });
    }
  }
}
