import { useEffect, useState } from 'react';
import type { AuthenticationMethod } from '../services/authenticator';
import { useServices } from '../services/useServices';

/** Completes the sentences "Use …" and "Asks for …". */
export function describeMethod(method: AuthenticationMethod | undefined): string {
  if (method === 'faceId') return 'Face ID or your passcode';
  return method === 'touchId' ? 'Touch ID or your passcode' : 'your passcode';
}

/** Returns `undefined` at first. Asks again after a visit to the Settings app. */
export function useAuthenticationMethod(): AuthenticationMethod | undefined {
  const { authenticator, lifecycle } = useServices();
  const [method, setMethod] = useState<AuthenticationMethod>();
  useEffect(() => {
    const loadMethod = (): void => void authenticator.getMethod().then(setMethod);
    loadMethod();
    return lifecycle.subscribe(loadMethod);
  }, [authenticator, lifecycle]);
  return method;
}
