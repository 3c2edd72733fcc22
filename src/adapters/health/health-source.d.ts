import type { HealthSource } from '@/lib/interfaces/health';

/** Metro resolves this to `health-source.ios.ts` or `health-source.android.ts`. */
export declare const healthSource: HealthSource;
