import { createDialogs, type Dialog } from '../../dev/stand-ins/dialogs';

/** Each dialog stays in `openDialogs` until the test answers it with `answerDialog`. */
export function createFakeDialogs() {
  const openDialogs: Dialog[] = [];
  return { ...createDialogs((dialog) => openDialogs.push(dialog)), openDialogs };
}
