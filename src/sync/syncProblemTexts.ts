import type { SyncProblem } from './syncStatus';

/** What Settings and the restore screen tell the user about each problem. */
export const SYNC_PROBLEM_TEXTS: Record<SyncProblem['kind'], { title: string; message: string }> = {
  signedOut: {
    title: 'Sync off — not signed in to iCloud',
    message:
      'Your journal keeps working on this iPhone. To sync, sign in and turn on iCloud Drive in the Settings app.',
  },
  accountChanged: {
    title: 'Different iCloud account',
    message:
      'Sync is paused. If you continue, your journal and photos are uploaded to this account and combined with any journal it holds.',
  },
  waiting: {
    title: 'Waiting for iCloud',
    message: 'Check your connection. Sync continues by itself when iCloud answers.',
  },
  cloudFull: {
    title: 'iCloud storage is full',
    message:
      'Your latest changes are safe on this iPhone. They’ll upload once you free up space in iCloud.',
  },
  deviceFull: {
    title: 'Your iPhone’s storage is full',
    message: 'Sync is paused and nothing was lost. Free up some space, then try again.',
  },
  newerFormat: {
    title: 'Update the app to keep syncing',
    message: 'Another device uses a newer version. Its changes will appear once you update.',
  },
  damaged: {
    title: 'Some changes couldn’t be read',
    message:
      'A file from another device is incomplete. Nothing here was lost. Open the journal on that device, then try again.',
  },
};
