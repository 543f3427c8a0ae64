import { expect } from '@playwright/test';

/** Locates the control with `role` whose whole accessible name is `name`, or matches it. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function tapControl(page, role, name) {
  return getControl(page, role, name).tap();
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

export async function selectMenuItem(page, menuName, itemName) {
  await tapButton(page, menuName);
  await tapControl(page, 'menuitem', itemName);
}

/** Opens a picker from the button `buttonName` and chooses an option. */
export async function pickOption(page, buttonName, optionName) {
  await tapButton(page, buttonName);
  await tapControl(page, 'radio', optionName);
}

/** Turns on the one-based `stepNumbers` of the row `rowName`, such as "Kick" or "Bass, D3". */
export async function addHits(page, rowName, stepNumbers) {
  for (const stepNumber of stepNumbers) {
    await tapButton(page, `${rowName}, step ${stepNumber}, off`);
  }
}

/** Returns the row of `trackName` as one character per step, such as "x...x...". */
function readHits(page, trackName) {
  return page
    .getByRole('button', { name: `${trackName}, step` })
    .evaluateAll((cells) =>
      cells.map((cell) => (cell.ariaLabel.endsWith('off') ? '.' : 'x')).join(''),
    );
}

export function expectHits(page, trackName, expectedHits) {
  return expect.poll(() => readHits(page, trackName)).toBe(expectedHits);
}
