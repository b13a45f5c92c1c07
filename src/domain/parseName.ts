import { collapseWhitespace } from './text';
import { ValidationError } from './ValidationError';

/** Returns the trimmed name of a preset, tag or person, or throws if its length is out of range. */
export function parseName(text: string, maxLength: number): string {
  const name = collapseWhitespace(text);
  if (name.length === 0 || name.length > maxLength) {
    throw new ValidationError(`Use a name of 1 to ${maxLength} characters.`);
  }
  return name;
}
