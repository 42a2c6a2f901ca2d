import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribeToChanges(setIsOnline);
  }, [network]);

  return isOnline;
}
