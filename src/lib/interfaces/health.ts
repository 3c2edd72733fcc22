export type HealthDependencies = object;
