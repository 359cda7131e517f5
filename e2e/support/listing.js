import { expect } from '@playwright/test';
import { dayName, ownItems } from './helpers.js';

export async function fillBasics(app, title = 'Cordless drill') {
  await app.addPhotos(['clear.png']);
  await app.fill({ Title: title, Price: '12' });
}

export async function publishForm(app, lender) {
  await app.tap('Publish');
  await app.sees(/^Published\./);
  return (await ownItems(lender))[0];
}

export async function saveEdit(app) {
  await app.tap('Save');
  await expect(app.field('Title')).toHaveCount(0);
}

/** Moves the listing's pin some way south. */
export async function movePin(app) {
  await app.tap(/^Location/);
  await app.sees(/^\d+ k?m$/);
  await app.page.mouse.move(100, 400);
  await app.page.mouse.down();
  await app.page.mouse.move(100, 300, { steps: 5 });
  await app.page.mouse.up();
  await app.tap('Confirm');
}

/** A day of next month in the open calendar, which may be showing that month already. */
export async function calendarDay(app, day) {
  const cell = app.role('checkbox', dayName(day));
  await expect(app.button('Next month')).toBeVisible();
  if (!(await cell.isVisible())) await app.tap('Next month');
  return cell;
}

/** Types a title and a price for each row, moving on with the keyboard alone. */
export async function typeRows(app, rows, first = 1) {
  await app.field(`Title of item ${first}`).click();
  for (const text of rows.flat()) {
    await app.page.keyboard.insertText(text);
    await app.page.keyboard.press('Enter');
  }
}

export const rowsUploaded = (app, count) =>
  expect(app.button(/^Item \d+: \d photos?$/)).toHaveCount(count, {
    timeout: 60_000,
  });
