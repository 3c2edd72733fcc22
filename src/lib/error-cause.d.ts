// Hermes supports `Error.cause`, which React Native's TypeScript configuration leaves out.
/// <reference lib="es2022.error" />
