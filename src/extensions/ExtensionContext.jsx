import { createContext, useContext, useMemo } from 'react';

const ExtensionContext = createContext([]);

/**
 * Lets a screen show parts of other features without importing them, so that features have no
 * import cycles. A feature lists its parts under the name of the extension point, such as
 * `contactTabs: [{key, order, title, Component}]`.
 */
export function ExtensionProvider({ features, children }) {
  return <ExtensionContext value={features}>{children}</ExtensionContext>;
}

/** Returns every feature's entries for the extension point `name`, by ascending `order`. */
export function useExtensions(name) {
  const features = useContext(ExtensionContext);
  return useMemo(
    () =>
      features
        .flatMap((feature) => feature[name] ?? [])
        .sort((left, right) => (left.order ?? 0) - (right.order ?? 0)),
    [features, name],
  );
}

/** Renders each entry of the extension point `name` with the remaining props. */
export function Extensions({ name, ...props }) {
  return useExtensions(name).map(({ key, Component }) => <Component key={key} {...props} />);
}
