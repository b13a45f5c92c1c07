import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    path: '/',
    async runScene({ app, saveScreenshot }) {
      await saveScreenshot('journal-empty');
      await app.pressControl('Profile');
      await saveScreenshot('profile-empty');
      await app.pressControl('Scan');
      await saveScreenshot('scan-locked');
      for (const name of ['Barolo 2018', 'Hazy IPA', 'Mezcal']) {
        await app.pressControl('Log a drink');
        await app.fillField('Drink name', name);
        await app.pressControl('Save');
      }
      await saveScreenshot('scan-locked-progress');
      await app.pressControl('Profile');
      await saveScreenshot('profile-early');
      await app.pressControl('Settings');
      await app.pressControl('Tags and people');
      await saveScreenshot('settings-tags-empty');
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
