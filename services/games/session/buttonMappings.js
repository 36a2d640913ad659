import { isSameBinding, resolveBindings } from '../../../webview/input/readGamepad';

/** Returns `{ [control]: binding }`: the user's `mapping` over the standard layout. */
export const getBindings = (mapping) => Object.fromEntries(resolveBindings(mapping));

/** Returns `mapping` with `control` on `binding`. A control that had that binding takes the old one. */
export const assignBinding = (mapping, control, binding) => {
  const bindings = getBindings(mapping);
  const previousControl = Object.keys(bindings).find((name) =>
    isSameBinding(bindings[name], binding),
  );
  return {
    ...mapping,
    ...(previousControl && { [previousControl]: bindings[control] }),
    [control]: binding,
  };
};
