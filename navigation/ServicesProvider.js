import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { ServicesContext } from '../context/ServicesContext';
import { createQueryClient } from '../queries/createQueryClient';
import { refetchOnDatabaseChange } from '../queries/refetchOnDatabaseChange';
import { createServices } from '../services/createServices';

const openSession = async (adapters) => {
  const services = await createServices(adapters);
  const queryClient = createQueryClient(services.toastStore.getState().showError);
  const stopRefetching = refetchOnDatabaseChange(queryClient, services.database);

  const close = async () => {
    stopRefetching();
    queryClient.clear();
    await services.stop();
  };
  return { services, queryClient, close };
};

/** Opens the database and the services, and renders its children once they are ready. */
const ServicesProvider = ({ children }) => {
  const adapters = useAdapters();
  const [session, setSession] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    const opening = openSession(adapters);
    opening.then(setSession, setError);
    return () => {
      // A session that failed to open has nothing to close.
      opening.then(
        ({ close }) => close(),
        () => {},
      );
    };
  }, [adapters]);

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
