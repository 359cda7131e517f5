import { ownItems } from './helpers.js';

export async function fillBasics(app, title = 'Cordless drill') {
  await app.addPhotos(['clear.png']);
  await app.fill({ Title: title, Price: '12' });
}

export async function publishForm(app, lender) {
  await app.tap('Publish');
  await app.sees('Published');
  return (await ownItems(lender))[0];
}
