import { PORT_COUNT } from '../../services/games/page/controls';
import { createPortTable, getDeviceName } from './createPortTable';
import {
  isRemote,
  isSameBinding,
  listPressedBindings,
  readControls,
  resolveBindings,
} from './readGamepad';

// One toast for a burst of presses on a fifth gamepad.
const LIMIT_REPORT_INTERVAL_MS = 10_000;

const listGamepads = () =>
  Array.from(navigator.getGamepads?.() ?? []).filter((gamepad) => gamepad?.connected);

const getDeviceKey = ({ index, id }) => `${index} ${id}`;

/** Polls the Gamepad API every frame: assigns ports, reports controls and captures presses. */
export const createGamepadMonitor = (emitEvent) => {
  const devices = new Map();
  let portTable = null;
  let buttonMappings = {};
  let listener = null;
  let capture = null;
  let lastLimitReportMs = -Infinity;

  const listPorts = () => portTable.listPorts();

  const emitPortEvent = (name, portIndex, { id }) => {
    emitEvent(name, { port: portIndex + 1, deviceId: id, deviceName: getDeviceName(id) });
    emitEvent('portsChanged', { ports: listPorts() });
  };

  const reportGamepadLimit = () => {
    if (Date.now() - lastLimitReportMs < LIMIT_REPORT_INTERVAL_MS) return;
    lastLimitReportMs = Date.now();
    emitEvent('tooManyGamepads');
  };

  const addDevice = (gamepad) => {
    const device = {
      id: gamepad.id,
      index: gamepad.index,
      isRemote: isRemote(gamepad),
      bindings: resolveBindings(buttonMappings[gamepad.id]),
      // An axis that rests off centre, such as a trigger, is not a press.
      pressedBindings: listPressedBindings(gamepad).filter(({ type }) => type === 'axis'),
    };
    devices.set(getDeviceKey(device), device);
    if (device.isRemote) return;
    const portIndex = portTable.connect(device);
    if (portIndex < 0) reportGamepadLimit();
    else emitPortEvent('gamepadConnected', portIndex, device);
  };

  const removeDevice = (device) => {
    devices.delete(getDeviceKey(device));
    if (capture?.press?.device === device) capture.press = null;
    listener?.onControls(getDeviceKey(device), 0, {});
    const portIndex = portTable.findPortIndex(device);
    if (portIndex < 0) return;
    portTable.disconnect(portIndex);
    listener?.onDisconnect();
    emitPortEvent('gamepadDisconnected', portIndex, device);
  };

  const finishCapture = (result) => {
    capture?.resolve(result);
    capture = null;
  };

  // A capture ends on release. The app then takes the focus, and the WebView would miss the release.
  const updateCapture = (device, gamepad) => {
    const pressedBindings = listPressedBindings(gamepad);
    const includesBinding = (bindings, binding) =>
      bindings.some((other) => isSameBinding(other, binding));
    if (capture.press?.device === device) {
      if (!includesBinding(pressedBindings, capture.press.binding)) {
        finishCapture(capture.getResult(capture.press));
      }
    } else if (!capture.press) {
      const binding = pressedBindings.find(
        (other) => !includesBinding(device.pressedBindings, other),
      );
      if (binding && capture.isAccepted({ device, binding })) capture.press = { device, binding };
    }
    device.pressedBindings = pressedBindings;
  };

  const pollGamepads = () => {
    const gamepads = listGamepads();
    const connectedKeys = gamepads.map(getDeviceKey);
    devices.forEach((device, key) => connectedKeys.includes(key) || removeDevice(device));

    for (const gamepad of gamepads) {
      const key = getDeviceKey(gamepad);
      if (!devices.has(key)) addDevice(gamepad);
      const device = devices.get(key);
      const portIndex = device.isRemote ? 0 : portTable.findPortIndex(device);
      const controls = portIndex < 0 ? {} : readControls(gamepad, device.bindings);
      listener?.onControls(key, Math.max(0, portIndex), controls);
      if (capture && !device.isRemote) updateCapture(device, gamepad);
      // A fifth gamepad takes a port that has become free at its next press.
      else if (portIndex < 0 && gamepad.buttons.some(({ pressed }) => pressed)) addDevice(gamepad);
    }
  };

  const pollEveryFrame = () => {
    requestAnimationFrame(pollEveryFrame);
    pollGamepads();
  };

  // A WebView with four slots never lists a fifth gamepad, whose buttons then arrive as keys.
  const handleKeyDown = (event) => {
    const isGamepadKey = event.key === 'Unidentified' || event.key.startsWith('Gamepad');
    if (!isGamepadKey || devices.size < PORT_COUNT) return;
    // Otherwise Android turns the button into OK or Back.
    event.preventDefault();
    reportGamepadLimit();
  };

  const startCapture = ({ isAccepted, getResult }) => {
    finishCapture(null);
    for (const gamepad of listGamepads()) {
      const device = devices.get(getDeviceKey(gamepad));
      if (device) device.pressedBindings = listPressedBindings(gamepad);
    }
    return new Promise((resolve) => {
      capture = { isAccepted, getResult, resolve, press: null };
    });
  };

  return {
    start: (portHints) => {
      if (portTable) return;
      portTable = createPortTable(portHints);
      window.addEventListener('keydown', handleKeyDown);
      pollEveryFrame();
    },
    listPorts,
    /** `onControls(sourceId, portIndex, controls)` runs every frame for every device. */
    setListener: (nextListener) => {
      listener = nextListener;
    },
    setButtonMappings: (mappings) => {
      buttonMappings = mappings;
      devices.forEach((device) => {
        device.bindings = resolveBindings(mappings[device.id]);
      });
    },
    reassignPort: (portIndex) =>
      startCapture({
        isAccepted: ({ binding }) => binding.type === 'button',
        getResult: ({ device }) => {
          portTable.assign(device, portIndex);
          emitEvent('portsChanged', { ports: listPorts() });
          return listPorts();
        },
      }),
    captureBinding: (portIndex) =>
      startCapture({
        isAccepted: ({ device }) => portTable.findPortIndex(device) === portIndex,
        getResult: ({ binding }) => binding,
      }),
    cancelCapture: () => finishCapture(null),
  };
};
