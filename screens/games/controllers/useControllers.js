import { useEffect, useState } from 'react';

import { useToast } from '../../../hooks/useToast';
import {
  useSaveButtonMapping,
  useSaveControllerBindings,
} from '../../../queries/controllerQueries';
import { PORT_COUNT } from '../../../services/games/page/controls';
import { assignBinding } from '../../../services/games/session/buttonMappings';

/** `status` is 'connected', 'disconnected', 'remembered' (stored, but not seen yet) or 'empty'. */
const describePort = (port, pagePorts, bindings) => {
  const pagePort = pagePorts[port - 1];
  if (pagePort?.deviceId) {
    return { ...pagePort, status: pagePort.isConnected ? 'connected' : 'disconnected' };
  }
  const binding = bindings.find((candidate) => candidate.port === port);
  const isElsewhere = pagePorts.some(({ deviceId }) => deviceId === binding?.deviceId);
  return binding && !isElsewhere ? { ...binding, status: 'remembered' } : { port, status: 'empty' };
};

/**
 * Takes a page (see useGamePage) and the stored controller settings, and returns the ports, the
 * button mappings and the actions on them. `capture` is the latest `{ port, control }` that waited
 * for a press, with no `control` for a reassignment.
 */
export const useControllers = ({ client, requestFocus }, { bindings, mappings }) => {
  const { showError } = useToast();
  const saveBindings = useSaveControllerBindings();
  const saveMapping = useSaveButtonMapping();
  const [pagePorts, setPagePorts] = useState([]);
  const [remappedGamepad, setRemappedGamepad] = useState(null);
  const [capture, setCapture] = useState(null);
  const [isCapturing, setIsCapturing] = useState(false);

  useEffect(
    () => client.subscribe((event) => event.type === 'portsChanged' && setPagePorts(event.ports)),
    [client],
  );

  useEffect(() => {
    if (isCapturing) requestFocus();
  }, [isCapturing, requestFocus]);

  const reportError = (error) => error.code !== 'pageClosed' && showError(error);

  const runCapture = async (newCapture, task) => {
    setCapture(newCapture);
    setIsCapturing(true);
    await task().catch(reportError);
    setIsCapturing(false);
  };

  return {
    ports: Array.from({ length: PORT_COUNT }, (_, index) =>
      describePort(index + 1, pagePorts, bindings),
    ),
    mappings,
    capture,
    isCapturing,
    remappedGamepad,
    setRemappedGamepad,

    reassignPort: (port) =>
      runCapture({ port }, async () => {
        const { ports } = await client.reassignPort({ port });
        if (ports) saveBindings(ports);
      }),

    remapControl: (control) => {
      const { port, deviceId } = remappedGamepad;
      return runCapture({ port, control }, async () => {
        const { binding } = await client.captureBinding({ port });
        if (binding) {
          saveMapping({ deviceId, mapping: assignBinding(mappings[deviceId], control, binding) });
        }
      });
    },

    resetMapping: () => saveMapping({ deviceId: remappedGamepad.deviceId, mapping: {} }),

    cancelCapture: () => {
      setIsCapturing(false);
      client.cancelCapture().catch(reportError);
    },
  };
};
