import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    path: '/?sample=overflow',
    async runScene({ app, saveScreenshot }) {
      await saveScreenshot('overflow-journal');
      await app.pressControl('Filters');
      await app.scrollDown(2000);
      await saveScreenshot('overflow-filters');
      await app.pressControl('Close');
      await app.openMoment(0);
      await saveScreenshot('overflow-moment');
      await app.scrollDown(4000);
      await saveScreenshot('overflow-moment-scrolled');
      await app.pressControl('Edit');
      await saveScreenshot('overflow-capture');
      await app.scrollDown(900);
      await saveScreenshot('overflow-capture-scrolled');
    },
  },
];
