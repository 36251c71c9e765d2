// Works a phone by keys alone. Every stop that Tab makes on the way must be in sight, with a ring around it.
import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
function describeStop(targets) {
  const stop = document.activeElement;
  if (stop === document.body) return { faults: [] };
  const { left, right, top, bottom } = stop.getBoundingClientRect();
  const { outlineStyle, outlineWidth } = getComputedStyle(stop);
  const checks = {
    'is hidden from screen readers': stop.closest('[aria-hidden="true"]'),
    'is out of sight': ![top + 2, (top + bottom) / 2, bottom - 2].some((y) =>
      stop.contains(document.elementFromPoint((left + right) / 2, y)),
    ),
    'has no ring': outlineStyle === 'none' || parseFloat(outlineWidth) === 0,
  };
  return {
    isTarget: targets.includes(stop),
    faults: Object.keys(checks)
      .filter((fault) => checks[fault] && stop.role !== 'heading')
      .map((fault) => `${stop.ariaLabel ?? (stop.textContent || stop.outerHTML).slice(0, 80)} ${fault}`),
  };
}

export function keysOf(phone: Page) {
  const find = (name, role) => phone.getByRole(role, { name, exact: true });

  async function tabTo(name, role = 'button', key = 'Tab') {
    // A sheet comes after the screen that it covers.
    const target = find(name, role).last();
    await expect(target).toBeEnabled();
    for (let stops = 0; stops < 100; stops++) {
      const { isTarget, faults } = await target.evaluateAll(describeStop);
      expect(faults).toEqual([]);
      if (isTarget) return target;
      await phone.keyboard.press(key);
    }
    throw new Error(`${key} never reaches the ${role} ${name}`);
  }

  const expectFocus = (name, role = 'heading') =>
    expect(find(name, role).and(phone.locator(':focus'))).toBeVisible();

  return {
    tabTo,
    expectFocus,
    /** Presses a button, and expects the focus on the heading that it leads to. */
    async enter(name, heading?) {
      await tabTo(name);
      await phone.keyboard.press('Enter');
      if (heading) await expectFocus(heading);
    },
    async tick(name, role) {
      const control = await tabTo(name, role);
      const checked = !(await control.isChecked());
      await phone.keyboard.press('Space');
      await expect(control).toBeChecked({ checked });
    },
    async openTab(name, heading = name) {
      await tabTo(name, 'tab');
      await phone.keyboard.press('Space');
      await expectFocus(heading);
    },
    async write(name, text, role = 'textbox') {
      await tabTo(name, role);
      await phone.keyboard.insertText(text);
    },
    /** From "not rated". */
    async rate(name, level) {
      const slider = await tabTo(name, 'slider');
      for (let stop = 0; stop <= level; stop++) await phone.keyboard.press('ArrowRight');
      await expect(slider).toHaveAttribute('aria-valuenow', String(level));
    },
  };
}
