import type { FileSystem } from '@/lib/interfaces/storage';

export function getPhotoDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/photos`;
}

export function getPhotoPath(fileSystem: FileSystem, photoName: string): string {
  return `${getPhotoDirectory(fileSystem)}/${photoName}`;
}
