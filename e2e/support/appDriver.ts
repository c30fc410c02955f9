import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { LabelReading } from '@/core/contract';
import type { SqlArgument } from '@/db/sql';

import type { Switches } from '../../dev/browser/testSwitches';
import { FIXTURE_READING } from '../../dev/standInExtractor';
import { samplePath, USUAL_SAMPLE } from './samples';

type Upload = { name: string; mimeType: string; buffer: Buffer };

/** Steps and checks that browser tests share. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Loads a screen, and waits until it shows. */
  async open(route = '/') {
    await this.page.goto(route);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Holds at once and over reloads, until it is set to null. */
  async setSwitch<Name extends keyof Switches>(name: Name, value: Switches[Name] | null) {
    const cookie = { name: `lotmark.${name}`, domain: '127.0.0.1', path: '/' };
    if (value) await this.page.context().addCookies([{ ...cookie, value }]);
    else await this.page.context().clearCookies(cookie);
  }

  /** Presses Library and chooses sample labels by name, or files made by the test. */
  async addPhotos(...photos: string[] | Upload[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Library').last().click();
    const files = photos.map((photo) => (typeof photo === 'string' ? samplePath(photo) : photo));
    await (await chooser).setFiles(files as string[] | Upload[]);
  }

  /** Answers the next extraction in the relay's place, with no doubts unless they are given. */
  async answerNextWith(reading: Partial<LabelReading>) {
    const json = { ...FIXTURE_READING, uncertain: [], ...reading };
    await this.page.route('**/extract', (route) => route.fulfill({ json }), { times: 1 });
  }

  /** From Scans to the Review of a new scan with this reading. */
  async extractScan(reading: Partial<LabelReading> = {}, photo = USUAL_SAMPLE) {
    await this.answerNextWith(reading);
    await this.button('New scan').click();
    await this.addPhotos(photo);
    await this.button('Extract').click();
    await this.button('Save').waitFor();
  }

  /** From Scans and back, leaving a confirmed record with this reading. */
  async saveScan(reading: Partial<LabelReading> = {}, photo = USUAL_SAMPLE) {
    await this.extractScan(reading, photo);
    await this.button('Save').click();
    await this.button('New scan').waitFor();
  }

  storedFiles() {
    return this.page.evaluate(() => lotmarkStorage.files.list());
  }

  loseFiles(names: string[]) {
    return this.page.evaluate((lost) => lotmarkStorage.files.remove(lost), names);
  }

  /** Runs one statement on the app's database, behind its back. */
  sql<Row>(statement: string, args: SqlArgument[] = []) {
    return this.page.evaluate((call) => lotmarkStorage.sql.rows<Row>(call.statement, call.args), {
      statement,
      args,
    });
  }

  /** Fails on any serious or critical fault that axe finds on the screen. */
  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(faults).toEqual([]);
  }
}
