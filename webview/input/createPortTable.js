import { PORT_COUNT } from '../../services/games/page/controls';

/** Returns a gamepad id without the mapping and USB ids that Chromium appends. */
export const getDeviceName = (deviceId) =>
  deviceId.replace(/\((?:STANDARD GAMEPAD|Vendor:)[^()]*\)$/, '').trim() || deviceId;

/**
 * Decides which gamepad has which port. A gamepad is `{ id, index }`, as in the Gamepad API:
 * identical models share an id, and an index may change on reconnection. `portHints` are the
 * `{ port, deviceId }` that the user chose earlier.
 */
export const createPortTable = (portHints) => {
  // Each is null, or { id, index, isConnected, isTemporary }. A disconnected gamepad keeps its entry.
  const entries = Array(PORT_COUNT).fill(null);

  const findPortIndex = ({ index }) =>
    entries.findIndex((entry) => entry?.isConnected && entry.index === index);

  const findFirstPort = (...predicates) =>
    predicates.map((predicate) => entries.findIndex(predicate)).find((index) => index >= 0) ?? -1;

  const isHinted = (portIndex, id) =>
    portHints.some(({ port, deviceId }) => port === portIndex + 1 && deviceId === id);

  const findHintedPort = (id) =>
    entries.findIndex((entry, portIndex) => !entry && isHinted(portIndex, id));

  const choosePort = ({ id, index }) =>
    findFirstPort(
      (entry) => entry?.id === id && !entry.isConnected && entry.index === index,
      (entry) => entry?.id === id && !entry.isConnected,
      // Port 1 is filled first whatever the hints say, or a one-player game could not be played.
      (entry, portIndex) => !entry && (portIndex === 0 || isHinted(portIndex, id)),
      (entry) => !entry,
      (entry) => !entry?.isConnected,
    );

  /** Moves the gamepad that has port 1 temporarily to its hinted port, or else a free one. */
  const vacateFirstPort = () => {
    const [entry] = entries;
    const hintedPortIndex = findHintedPort(entry.id);
    const portIndex = hintedPortIndex >= 0 ? hintedPortIndex : entries.indexOf(null);
    if (portIndex < 0) return;
    entries[portIndex] = { ...entry, isTemporary: false };
    entries[0] = null;
  };

  return {
    findPortIndex,
    /** Returns the gamepad's port index, or -1 when four others are connected. */
    connect: ({ id, index }) => {
      if (entries[0]?.isTemporary && isHinted(0, id)) vacateFirstPort();
      const portIndex = choosePort({ id, index });
      if (portIndex < 0) return portIndex;
      const isTemporary = portIndex === 0 && !entries[0] && !isHinted(0, id);
      entries[portIndex] = { id, index, isConnected: true, isTemporary };
      return portIndex;
    },
    disconnect: (portIndex) => {
      entries[portIndex].isConnected = false;
    },
    /** Gives the gamepad a port. That port's previous gamepad takes its old one, if it had one. */
    assign: ({ id, index }, portIndex) => {
      const previousPortIndex = findPortIndex({ index });
      if (previousPortIndex >= 0) {
        entries[previousPortIndex] = entries[portIndex] && {
          ...entries[portIndex],
          isTemporary: false,
        };
      }
      entries[portIndex] = { id, index, isConnected: true, isTemporary: false };
    },
    listPorts: () =>
      entries.map((entry, portIndex) => ({
        port: portIndex + 1,
        deviceId: entry?.id ?? null,
        deviceName: entry ? getDeviceName(entry.id) : null,
        isConnected: entry?.isConnected ?? false,
      })),
  };
};
