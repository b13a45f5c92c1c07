import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    path: '/?sample',
    async runScene({ app, saveScreenshot }) {
      await app.pressControl('Dismiss backup reminder');
      await saveScreenshot('journal');
      await app.openMoment(0);
      await saveScreenshot('moment');
      await app.pressControl('Photo 2 of 3');
      await saveScreenshot('moment-photo-viewer');
      await app.pressControl('Close');
      await app.pressControl('Sam');
      await saveScreenshot('moment-person');
      await app.pressControl('Back');
      await app.scrollDown(2000);
      await saveScreenshot('moment-scrolled');
      await app.pressControl('Back');
      await app.openMoment(2);
      await saveScreenshot('moment-without-photo');
      await app.pressControl('Back');
      await app.fillField('Search', 'smoky');
      await saveScreenshot('journal-search');
      await app.fillField('Search', 'retsina');
      await saveScreenshot('journal-no-results');
      await app.pressControl('Show all moments');
      await app.pressControl('Top beers');
      await app.pressControl('Filters');
      await saveScreenshot('filters');
      await app.pressControl('Custom');
      await app.scrollDown(2000);
      await saveScreenshot('filters-custom-dates');
      await app.pressControl(/^Apply/);
      await saveScreenshot('journal-filtered');
      await app.pressControl('Presets');
      await saveScreenshot('presets-menu');
      await app.pressControl('New preset…');
      await app.pressControl('Save as preset');
      await saveScreenshot('presets-name');
    },
  },
  {
    path: '/?sample',
    async runScene({ app, saveScreenshot }) {
      await app.pressControl('Profile');
      await saveScreenshot('profile');
      await app.scrollDown(2000);
      await saveScreenshot('profile-scrolled');
      await app.pressControl(/^Riesling, \d+ times/);
      await saveScreenshot('profile-feature');
      await app.pressControl('Back');
      await app.pressControl('Settings');
      await saveScreenshot('settings');
      await app.scrollDown(2000);
      await saveScreenshot('settings-scrolled');
      await app.pressControl('Tags and people');
      await saveScreenshot('settings-tags');
      await app.pressControl('Back');
      await app.pressControl('About');
      await saveScreenshot('settings-about');
    },
  },
];
