/** Returns one object with every feature's entries under `propertyName`. */
export function mergeFeatureProperty(features, propertyName) {
  return Object.assign({}, ...features.map((feature) => feature[propertyName]));
}
