import { drawMenuPhoto } from '../../browser/drawMenuPhoto';
import type { Scene } from '../scene';

const MISSPELLED_MENU = {
  'BY THE GLASS': {
    'Old Vine Zinfandel 2019': '$14',
    'Mosel Riesling Kabinet 2022': '$13',
    'Vieux Telegrafe Chateauneuf du Pape La Crau': '$32',
    'Barbaresco 2019': '$21',
    'Cloudy Bay Sauvignon Blank 2023': '$16',
    'Etna Rosso 2021': '$15',
  },
};

export const scenes: Scene[] = [
  {
    path: '/?sample',
    async runScene({ app, browser, saveScreenshot }) {
      await app.pressControl('Settings');
      await saveScreenshot('refinement-off');
      await app.pressControl('Name refinement');
      await saveScreenshot('refinement-on');
      await app.pressControl('Scan');
      await app.chooseFile('Choose from library', await drawMenuPhoto(browser, MISSPELLED_MENU));
      await app.waitForText(/drinks found/);
      await saveScreenshot('refinement-ready');

      await app.pressControl('Refine names');
      await saveScreenshot('refinement-done');
      await app.page.getByText(/suggestions to review/).waitFor({ state: 'hidden' });
      await saveScreenshot('refinement-suggestions');
      await app.pressControl('Options for line 2');
      await saveScreenshot('refinement-selected');
      await app.pressControl(/^Use Mosel/);
      await app.pressControl(/^Dismiss Domaine/);
      await saveScreenshot('refinement-accepted');

      await app.configureServices(({ nameRefiner }) => {
        if (nameRefiner) nameRefiner.refine = async (lines) => lines.map(() => []);
      });
      await app.pressControl('Refine names');
      await saveScreenshot('refinement-none');

      await app.configureServices(({ nameRefiner, clock }) => {
        if (nameRefiner)
          nameRefiner.refine = () => new Promise((_, reject) => clock.startTimer(reject, 5000));
      });
      await app.page.getByText('No corrections to suggest').waitFor({ state: 'hidden' });
      await app.pressControl('Refine names');
      await saveScreenshot('refinement-busy');
      await app.waitForText('Refinement unavailable');
      await saveScreenshot('refinement-unavailable');
    },
  },
];
