import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    path: '/?sample',
    async runScene({ app, saveScreenshot }) {
      await app.pressControl('Add moment');
      await saveScreenshot('capture');
      await app.pressControl('Save');
      await saveScreenshot('capture-invalid');
      await app.fillField('Drink name', 'Barolo 2018');
      await app.getControl('Rating').click({ position: { x: 200, y: 22 } });
      await saveScreenshot('capture-typing');
      await app.fillField('People', 'Sam, Priya,');
      await app.fillField('Tags', 'Smo');
      await app.scrollDown(2000);
      await saveScreenshot('capture-details');
      await app.configureServices(({ faults }) => (faults.isStorageFull = true));
      await app.pressControl('Save');
      await saveScreenshot('capture-storage-full');
      await app.pressControl('Cancel');
      await saveScreenshot('capture-discard');
      await app.configureServices(({ faults }) => (faults.isStorageFull = false));
      await app.pressControl('Discard');
      await app.pressControl('Add moment');
      await app.pressControl(/^Barolo Cannubi/);
      await saveScreenshot('capture-repeat');
      await app.configureServices(({ photoPicker }) => {
        photoPicker.pickImages = async ({ source }) => ({ kind: 'denied', source });
      });
      await app.pressControl('Camera');
      await saveScreenshot('capture-camera-denied');
      await app.pressControl('Cancel');
      await app.pressControl('Save');
      await saveScreenshot('capture-logged');
    },
  },
];
