import { act } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { findControl } from '../../support/userActions';

/**
 * Presses one control twice. React renders between the presses, unless `isBeforeRender` says that
 * both were queued while the JavaScript thread was busy.
 */
export const pressTwice = async (name, { isBeforeRender = false } = {}) => {
  const control = await findControl(name);
  const { onAccessibilityAction } = control.props;
  const activate = () => onAccessibilityAction({ nativeEvent: { actionName: 'activate' } });

  await act(async () => {
    activate();
    if (isBeforeRender) activate();
  });
  if (!isBeforeRender) await act(async () => activate());
};

export const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name);

/** Makes each call of `adapter[name]` wait for the returned function. */
export const holdCalls = (adapter, name) => {
  const call = adapter[name];
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  jest
    .spyOn(adapter, name)
    .mockImplementation((...parameters) => released.then(() => call(...parameters)));
  return () => act(async () => release());
};
