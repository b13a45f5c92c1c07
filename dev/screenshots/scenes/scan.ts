import { drawMenuPhoto } from '../../browser/drawMenuPhoto';
import type { Scene } from '../scene';

const SECOND_PAGE = { WHISKY: { 'Port Morven Islay 12 Year': '$16', 'Cane Hollow Rye': '$12' } };

export const scenes: Scene[] = [
  {
    path: '/?sample',
    async runScene({ app, browser, saveScreenshot }) {
      await app.pressControl('Scan');
      await app.chooseFile('Choose from library', await drawMenuPhoto(browser));
      await app.waitForText(/drinks found/);
      await saveScreenshot('review');
      await app.pressControl('Drink 2');
      await saveScreenshot('review-selected');
      await app.pressControl(/^Missing a drink/);
      await app.scrollDown(2000);
      await saveScreenshot('review-omitted');
      await app.pressControl('Add page');
      await app.chooseFile('Take photo', await drawMenuPhoto(browser, SECOND_PAGE));
      await app.waitForText(/found on page 2/);
      await saveScreenshot('review-second-page');
      await app.pressControl('Match');
      await saveScreenshot('results');
      await app.pressControl(/^Quick-log Barbaresco/);
      await app.scrollDown(2000);
      await saveScreenshot('results-logged');
      await app.pressControl('Undo');
      await app.pressControl('Back');
      await app.pressControl('Back');
      await saveScreenshot('scan');
      await app.chooseFile('Take photo', await drawMenuPhoto(browser, {}));
      await app.waitForText('No drinks found');
      await saveScreenshot('review-empty');
      await app.pressControl('Add drink');
      await app.fillField('Drink 1', 'Retsina');
      await app.pressControl('Match');
      await saveScreenshot('results-without-matches');
      await app.pressControl('Back');
      await app.pressControl('Back');
      await app.configureServices(({ photoPicker }) => {
        photoPicker.pickImages = async ({ source }) => ({ kind: 'denied', source });
      });
      await app.pressControl('Take photo');
      await saveScreenshot('scan-camera-denied');
      await app.pressControl('Choose from library');
      await saveScreenshot('scan-library-denied');
    },
  },
  {
    path: '/?sample',
    async runScene({ app, browser, saveScreenshot }) {
      const photo = await drawMenuPhoto(browser, SECOND_PAGE);
      await app.pressControl('Scan');
      await app.chooseFile('Take photo', photo);
      await app.pressControl('Add page');
      await app.configureServices(({ textRecognizer }) => {
        textRecognizer.recognizeText = () => new Promise(() => undefined);
      });
      await app.chooseFile('Take photo', photo);
      await saveScreenshot('review-reading');
      await app.pressControl('Back');
      await app.chooseFile('Take photo', { ...photo, buffer: Buffer.from('not an image') });
      await saveScreenshot('scan-unreadable');
      await app.chooseFile('Take photo', photo);
      await saveScreenshot('scan-reading');
    },
  },
];
