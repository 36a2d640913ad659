import { act, cleanupAsync, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import App from '../../App';
import { createServices } from '../../services/createServices';
import { createTestDevice } from './createTestDevice';

const WINDOWS = { tv: { width: 960, height: 540 }, phone: { width: 390, height: 844 } };

/** Returns `database` with a `closed` promise for its latest connection. */
const observeClose = (database) => {
  const observed = {
    ...database,
    closed: Promise.resolve(),
    open: async () => {
      const connection = await database.open();
      let reportClosed;
      observed.closed = new Promise((resolve) => {
        reportClosed = resolve;
      });
      return { ...connection, close: () => connection.close().then(reportClosed) };
    },
  };
  return observed;
};

/**
 * Call once in a test file. Returns `startApp`, which renders the whole app on a new test device
 * (see createTestDevice) and resolves to that device, with `restart()`.
 *
 * `startApp({ layout, files, sourceKind, prepare })`: `layout` is 'tv' or 'phone'. With `sourceKind`,
 * the drive is already a scanned source of that kind. `prepare({ device, services })` runs before
 * the launch, to store data or to replace an adapter.
 */
export const setUpApp = () => {
  let device = null;
  let database = null;

  const launch = async () => {
    database = observeClose(device.adapters.database);
    render(<App adapters={{ ...device.adapters, database }} />);
    await screen.findAllByRole('heading');
  };

  const quit = async () => {
    await cleanupAsync();
    await act(() => database.closed);
  };

  // The app's services and queries run on real I/O, so updates arrive between a test's steps by
  // design. Tests wait for what the user sees, as they would in a browser.
  beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });

  afterEach(async () => {
    if (database) {
      await quit();
    }
    await device?.dispose();
    device = null;
    database = null;
  });

  return async ({ layout = 'tv', files, sourceKind, prepare } = {}) => {
    const window = { ...WINDOWS[layout], scale: 2, fontScale: 1 };
    Dimensions.set({ window, screen: window });
    device = await createTestDevice({ files });

    if (sourceKind || prepare) {
      const services = await createServices(device.adapters);
      if (sourceKind) {
        const { location } = device.drive;
        const source = await services.sources.addSource({
          kind: sourceKind,
          location,
          label: 'USB',
        });
        await services.sources.scanSource(source.id);
      }
      await prepare?.({ device, services });
      await services.stop();
    }
    await launch();
    return { ...device, restart: () => quit().then(launch) };
  };
};
