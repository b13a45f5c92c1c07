/** Returns an error shaped like a native module's rejection: a message and a string `code`. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
