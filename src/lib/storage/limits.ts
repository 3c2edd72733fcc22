export const BYTES_PER_MB = 1_000_000;

/** Android's Auto Backup stops at 25 MB for one app. */
export const ANDROID_SNAPSHOT_LIMIT_BYTES = 24 * BYTES_PER_MB;
