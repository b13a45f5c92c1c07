import type { Journal } from '../Journal';
import type { StoredValue } from '../storedValues';

export function saveValue<T>(
  journal: Journal,
  storedValue: StoredValue<T>,
  value: NoInfer<T>,
): Promise<void> {
  return journal.runCommand((transaction) => transaction.setValue(storedValue, value));
}
