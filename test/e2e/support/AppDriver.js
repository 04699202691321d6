import { expect } from '@playwright/test';

// A Wednesday. The sample season has three sessions on it, and Juggling is already done.
const DEFAULT_NOW = '2027-03-17T12:00';
const DRAG_STEP_COUNT = 10;

/** Operates the preview as a player does. A string name must match exactly; a RegExp need not. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** `searchParams` are those of dev/preview/createPreview.js. */
  async openPreview(searchParams = {}) {
    await this.page.goto(`/?${new URLSearchParams({ now: DEFAULT_NOW, ...searchParams })}`);
    await this.waitForStartup();
  }

  async waitForStartup() {
    // Seeding ten years of history takes far longer than the default timeout.
    await this.page.getByRole('heading').first().waitFor({ timeout: 90_000 });
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Leaves out the screens that stay mounted behind the current one. */
  getByText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  async openTab(name) {
    await this.getByRole('tab', name).click();
  }

  async pressButton(name) {
    await this.getByRole('button', name).first().click();
  }

  async pressRadio(name) {
    await this.getByRole('radio', name).click();
  }

  async pressCheckbox(name) {
    await this.getByRole('checkbox', name).click();
  }

  async pressSwitch(name) {
    await this.getByRole('switch', name).click();
  }

  async fillField(name, text) {
    await this.getByRole('textbox', name).fill(text);
  }

  /** Opens the date or time field named `label` and confirms `value` in the fake picker. */
  async pickValue(label, value) {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.fillField('Picker value', value);
    await this.pressButton('Done');
  }

  /** Drags the thumb from its current value to `percent`. */
  async dragSlider(name, percent) {
    const slider = this.getByRole('slider', name);
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    const startPercent = Number(await slider.getAttribute('aria-valuenow'));
    const getPoint = (value) => [x + 1 + ((width - 2) * value) / 100, y + height / 2];
    await this.page.mouse.move(...getPoint(startPercent));
    await this.page.mouse.down();
    await this.page.mouse.move(...getPoint(percent), { steps: DRAG_STEP_COUNT });
    await this.page.mouse.up();
  }

  /** Presses a button that shares a file, and returns the file's download. */
  async downloadFile(buttonName) {
    const downloadPromise = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return downloadPromise;
  }

  /** Presses the button that opens the file picker, and returns the picker. */
  async openBackupPicker() {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await this.pressButton('Choose a backup file');
    return fileChooserPromise;
  }

  async chooseBackupFile(file) {
    const fileChooser = await this.openBackupPicker();
    await fileChooser.setFiles(file);
  }

  async expectText(text) {
    await expect(this.getByText(text).first()).toBeVisible();
  }

  /** `labels` are accessible names, such as "Total minutes: 25". */
  async expectFigures(labels) {
    for (const label of labels) {
      await expect(this.getByRole('group', label)).toBeVisible();
    }
  }

  // The methods below control the fakes.

  listPendingReminders() {
    return this.page.evaluate(() => window.keepupPreview.notifier.getState().pendingReminders);
  }

  async tapReminder(id, action) {
    await this.page.evaluate(
      (args) => window.keepupPreview.notifier.tapReminder(...args),
      [id, action],
    );
  }

  async failNextWrite() {
    await this.page.evaluate(() => window.keepupPreview.faults.failNextWrite());
  }

  async failReads() {
    await this.page.evaluate(() => window.keepupPreview.faults.setReadsFailing(true));
  }
}
