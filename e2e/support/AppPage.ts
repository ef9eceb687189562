import { expect, type Page } from '@playwright/test';

import type { Course } from '@/domain/types';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview through the roles and labels that a screen reader sees. */
export class AppPage {
  readonly page: Page;
  tapCount = 0;

  constructor(page: Page) {
    this.page = page;
  }

  async openApp(seedName?: string, timeout?: number) {
    await this.page.goto(seedName ? `/?seed=${seedName}` : '/');
    await this.page.getByRole('button').first().waitFor({ timeout });
    await expect(this.page.getByLabel('Loading')).toHaveCount(0);
  }

  getByRole(role: Role, name: Name) {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  async pressControl(role: Role, name: Name) {
    this.tapCount += 1;
    await this.waitUntilIdle();
    await this.getByRole(role, name).click();
  }

  pressButton(name: Name) {
    return this.pressControl('button', name);
  }

  selectTab(name: Name) {
    return this.pressControl('tab', name);
  }

  selectOption(name: Name) {
    return this.pressControl('radio', name);
  }

  fillField(name: Name, text: string) {
    return this.getByRole('textbox', name).fill(text);
  }

  expectVisible(role: Role, name: Name) {
    return expect(this.getByRole(role, name)).toBeVisible();
  }

  /** Waits until the app accepts touches again after a transition. */
  waitUntilIdle() {
    return this.page.waitForFunction(
      () => !document.querySelector('[data-testid="touch-blocker"]'),
    );
  }

  setFault(fault: Window['niblickFault']) {
    return this.page.evaluate((value) => (window.niblickFault = value), fault);
  }

  /** Fills Course Editor. The stroke indexes are typed straight through, as from a scorecard. */
  async fillCourse({ name, teeName, courseRating, slopeRating, holes }: Course) {
    await this.fillField('Course name', name);
    await this.fillField('Tee name', teeName);
    await this.selectOption(`Course length ${holes.length} holes`);
    await this.fillField('Course rating', courseRating.toFixed(1));
    await this.fillField('Slope rating', String(slopeRating));
    for (const { number, par } of holes.filter((hole) => hole.par !== 4)) {
      await this.selectOption(`Hole ${number} par ${par}`);
    }
    await this.getByRole('textbox', 'Hole 1 stroke index').focus();
    const keys = holes.map(({ strokeIndex }) => (strokeIndex === 1 ? '1\n' : strokeIndex));
    await this.page.keyboard.type(keys.join(''));
  }

  async swipeLeft(name: Name) {
    const control = this.getByRole('button', name);
    await control.hover({ position: { x: 280, y: 70 } });
    const top = (await control.boundingBox())?.y ?? 0;
    await this.page.mouse.down();
    await this.page.mouse.move(120, top + 70, { steps: 12 });
    await this.page.mouse.up();
  }
}
