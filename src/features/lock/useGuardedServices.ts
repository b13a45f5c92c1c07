import { useEffect, useMemo, useRef } from 'react';
import type { Dialogs } from '../../services/dialogs';
import type { Services } from '../../services/services';
import { useServices } from '../../services/useServices';

/**
 * Returns the services with dialogs that treat an answer given while `isLocked` as a cancellation.
 * An open alert has its own window above the lock screen, and React Native cannot dismiss it.
 */
export function useGuardedServices(isLocked: boolean): Services {
  const services = useServices();
  const isLockedRef = useRef(isLocked);
  useEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  return useMemo(() => {
    const dialogs: Dialogs = {
      ...services.dialogs,
      async requestConfirmation(request) {
        const isConfirmed = await services.dialogs.requestConfirmation(request);
        return isConfirmed && !isLockedRef.current;
      },
      async requestText(request) {
        const text = await services.dialogs.requestText(request);
        return isLockedRef.current ? undefined : text;
      },
    };
    return { ...services, dialogs };
  }, [services]);
}
