/** Hermes has no `TextDecoder`, so React Native's types omit it. `index.js` installs a polyfill. */
declare class TextDecoder {
  decode(bytes?: Uint8Array, options?: { stream?: boolean }): string;
}
