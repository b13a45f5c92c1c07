import type { PreviewPage } from '../../browser/PreviewPage';
import type { Scene } from '../scene';

async function logDrinks(app: PreviewPage, names: string[]): Promise<void> {
  for (const name of names) {
    await app.pressControl('Log a drink');
    await app.fillField('Drink name', name);
    await app.pressControl('Save');
  }
}

export const scenes: Scene[] = [
  {
    path: '/',
    async runScene({ app, saveScreenshot }) {
      await saveScreenshot('journal-empty');
      await app.pressControl('Profile');
      await saveScreenshot('profile-empty');
      await app.pressControl('Scan');
      await saveScreenshot('scan-locked');
      await logDrinks(app, ['Barolo 2018', 'Hazy IPA', 'Mezcal']);
      await saveScreenshot('scan-locked-progress');
      await app.pressControl('Profile');
      await saveScreenshot('profile-early');
      await app.pressControl('Settings');
      await app.pressControl('Tags and people');
      await saveScreenshot('settings-tags-empty');
      await app.pressControl('Back');
      await app.pressControl('Scan');
      await logDrinks(app, ['Chablis', 'Rioja', 'Stout', 'Saison', 'Bourbon', 'Cava', 'Malbec']);
      await saveScreenshot('scan-unlocked');
    },
  },
  {
    path: '/',
    async runScene({ app, saveScreenshot }) {
      await app.configureServices(async ({ database }) => {
        await database.executeScript(
          "BEGIN; INSERT INTO records VALUES ('moments', 'damaged', '{')",
        );
        await database.executeScript('COMMIT');
      });
      await app.page.reload();
      await app.waitForText('Try again');
      await saveScreenshot('recovery');
    },
  },
];
