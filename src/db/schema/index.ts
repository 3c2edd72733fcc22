export * from './calendar';
export * from './health';
export * from './history';
export * from './journal';
export * from './labels';
export * from './recording';
export * from './settings';
export * from './widgets';
