import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    path: '/',
    async runScene({ app, saveScreenshot }) {
      await app.pressControl('Settings');
      await app.pressControl('App Lock');
      await app.pressControl('Recognize me');
      await saveScreenshot('lock-enabled');
      await app.configureServices(({ lifecycle }) => lifecycle.setState('inactive'));
      await saveScreenshot('lock-app-switcher');
      await app.page.reload();
      await app.pressControl('Cancel');
      await saveScreenshot('lock');
      await app.configureServices(({ authenticator }) => {
        authenticator.authenticateUser = async () => 'failed';
      });
      await app.pressControl('Unlock');
      await saveScreenshot('lock-failed');
      await app.configureServices(({ authenticator }) => {
        authenticator.authenticateUser = async () => 'noPasscode';
        authenticator.getMethod = async () => 'none';
      });
      await app.pressControl('Unlock');
      await app.pressControl('Settings');
      await saveScreenshot('lock-without-passcode');
    },
  },
];
