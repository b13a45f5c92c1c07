import type { TextPromptRequest } from '../services/dialogs';
import { useServices } from '../services/useServices';
import { describeWriteError } from './writeErrors';

type NamePrompt = (
  request: TextPromptRequest,
  saveName: (name: string) => Promise<void>,
) => Promise<boolean>;

/**
 * Returns a function that asks for a name, saves it, and resolves to whether it was saved.
 * After a failure it asks again, with the reason and the text that was typed.
 */
export function useNamePrompt(): NamePrompt {
  const { dialogs } = useServices();
  return async function promptForName(request, saveName): Promise<boolean> {
    const name = await dialogs.requestText(request);
    if (name === undefined) return false;
    try {
      await saveName(name);
      return true;
    } catch (error) {
      const retryRequest = { ...request, ...describeWriteError(error), defaultValue: name };
      return promptForName(retryRequest, saveName);
    }
  };
}
