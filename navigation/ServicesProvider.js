import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { ServicesContext } from '../context/ServicesContext';
import { isDamagedDatabaseError, setDatabaseAside } from '../database/openDatabase';
import { createQueryClient } from '../queries/createQueryClient';
import { refetchOnDatabaseChange } from '../queries/refetchOnDatabaseChange';
import { createServices } from '../services/createServices';
import DamagedDatabaseView from './DamagedDatabaseView';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routeNames';

const openSession = async (adapters) => {
  const services = await createServices(adapters);
  const queryClient = createQueryClient(services.toastStore.getState().showError);
  const stopRefetching = refetchOnDatabaseChange(queryClient, services.database);
  let closing = null;

  const closeOnce = async () => {
    stopRefetching();
    queryClient.clear();
    // With a damaged database, a service can fail to save its state as it stops.
    await services.stop().catch((error) => {
      console.warn(error);
      return services.database.close();
    });
  };
  const close = () => (closing ??= closeOnce());
  return { services, queryClient, close };
};

const openBackupScreen = () => {
  const navigate = () => navigationRef.navigate(ROUTES.backup);
  return navigationRef.isReady() ? navigate() : navigationRef.addListener('ready', navigate);
};

/**
 * Opens the database and the services, and renders its children once they are ready. A damaged
 * database stays as it is until the user chooses to start afresh.
 */
const ServicesProvider = ({ children }) => {
  const adapters = useAdapters();
  // Each new object opens a new session.
  const [launch, setLaunch] = useState({ isRestoring: false });
  const [{ session, error, isDamaged }, setStatus] = useState({});

  useEffect(() => {
    const opening = openSession(adapters);
    opening.then(
      async (openedSession) => {
        setStatus({ session: openedSession });
        await openedSession.services.database.whenDamaged;
        setStatus({});
        await openedSession.close();
        setStatus({ isDamaged: true });
      },
      (cause) => setStatus({ error: cause, isDamaged: isDamagedDatabaseError(cause) }),
    );
    return () => {
      // A session that failed to open has nothing to close.
      opening.then(
        ({ close }) => close(),
        () => {},
      );
    };
  }, [adapters, launch]);

  useEffect(
    () => (session && launch.isRestoring ? openBackupScreen() : undefined),
    [session, launch],
  );

  const reopen = async ({ isAfresh = false, isRestoring = false }) => {
    setStatus({});
    try {
      if (isAfresh) {
        await setDatabaseAside(adapters.database);
      }
      setLaunch({ isRestoring });
    } catch (cause) {
      setStatus({ error: cause });
    }
  };

  if (isDamaged) {
    return <DamagedDatabaseView onReopen={reopen} />;
  }
  if (error) {
    throw error;
  }
  return (
    session && (
      <ServicesContext value={session.services}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    )
  );
};

export default ServicesProvider;
