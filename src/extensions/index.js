export { ExtensionProvider, Extensions, useExtensions } from './ExtensionContext';
