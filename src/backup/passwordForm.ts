import '../domain/configureArktype';
import { type } from 'arktype';

export const MIN_PASSWORD_LENGTH = 8;

/** The rules of the export form, with messages for the drinker. Spaces are part of a password. */
export const passwordFormSchema = type({
  isProtected: 'boolean',
  password: 'string',
  repeatedPassword: 'string',
}).narrow(({ isProtected, password, repeatedPassword }, context) => {
  if (!isProtected) return true;
  // Counts code points: `length` counts an emoji twice.
  if ([...password.normalize('NFC')].length < MIN_PASSWORD_LENGTH) {
    const message = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
    return context.reject({ path: ['password'], message });
  }
  return (
    password === repeatedPassword ||
    context.reject({ path: ['repeatedPassword'], message: 'The two passwords don’t match.' })
  );
});

export type PasswordForm = typeof passwordFormSchema.infer;
