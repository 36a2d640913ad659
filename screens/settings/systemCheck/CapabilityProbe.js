import { useEffect, useEffectEvent } from 'react';

import HiddenGamePage from '../../../components/games/HiddenGamePage';
import { useGamePage } from '../../../hooks/useGamePage';

/** Loads a game page and calls `onResult({ capabilities })`, with null if the page fails. */
const CapabilityProbe = ({ onResult }) => {
  const page = useGamePage();
  const { client } = page;
  const reportResult = useEffectEvent((capabilities) => onResult({ capabilities }));

  useEffect(() => {
    client.probeCapabilities().then(
      (capabilities) => reportResult(capabilities),
      () => reportResult(null),
    );
  }, [client]);

  return <HiddenGamePage page={page} />;
};

export default CapabilityProbe;
