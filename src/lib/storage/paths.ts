const FILE_SCHEME = 'file://';

export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Native libraries return either a percent-encoded `file://` URI or a plain path. */
export function fromFileUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
