import { ANDROID_SNAPSHOT_LIMIT_BYTES } from '@/lib/storage/limits';
import { splitPath } from '@/lib/storage/paths';
import type { FakeFileSystem } from '../../fakes/file-system';
import type { FakeDocumentPicker, FakeShareSheet } from '../../fakes/storage';
import { createFileSaver, loadSavedFiles } from '../storage';
import type { PreviewSetup } from './setup';

/** `?cloud=off` simulates an iPhone without an iCloud account, and `?cloud=google` Android. */
export async function setUpStorage({ phone, parameters, scenario }: PreviewSetup): Promise<void> {
  const { fileSystem, cloudBackup } = phone;
  if (scenario === 'savedDemo') {
    for (const [path, bytes] of await loadSavedFiles()) fileSystem.files.set(path, bytes);
  }
  if (scenario !== 'empty') saveAfterChanges(fileSystem);
  addObjectUrls(fileSystem);
  addDownloads(phone.shareSheet, fileSystem);
  addFileInput(phone.documentPicker);
  cloudBackup.hasAccount = parameters.get('cloud') !== 'off';
  if (parameters.get('cloud') === 'google')
    Object.assign(cloudBackup, { provider: 'google', maximumBytes: ANDROID_SNAPSHOT_LIMIT_BYTES });
}

function saveAfterChanges(fileSystem: FakeFileSystem): void {
  const { writeBytes, writeText, copy, move, remove, files, cacheDirectory } = fileSystem;
  const save = createFileSaver(() =>
    [...files].filter(([path]) => !path.startsWith(cacheDirectory)),
  );
  fileSystem.writeBytes = (path, bytes) => writeBytes(path, bytes).then(save);
  fileSystem.writeText = (path, text) => writeText(path, text).then(save);
  fileSystem.copy = (fromPath, toPath) => copy(fromPath, toPath).then(save);
  fileSystem.move = (fromPath, toPath) => move(fromPath, toPath).then(save);
  fileSystem.remove = path => remove(path).then(save);
}

function addObjectUrls(fileSystem: FakeFileSystem): void {
  const urls = new WeakMap<Uint8Array, string>();
  fileSystem.getUri = path => {
    const bytes = fileSystem.files.get(path);
    // An image that fails to decode, as a missing file does on the phone.
    if (bytes === undefined) return 'data:image/jpeg;base64,';
    const url = urls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    urls.set(bytes, url);
    return url;
  };
}

function addDownloads(shareSheet: FakeShareSheet, fileSystem: FakeFileSystem): void {
  const { shareFile } = shareSheet;
  shareSheet.shareFile = async (path, mimeType) => {
    await shareFile(path, mimeType);
    const link = document.createElement('a');
    link.href = fileSystem.getUri(path);
    link.download = splitPath(path).name;
    link.click();
  };
}

function addFileInput(picker: FakeDocumentPicker): void {
  const { pickFile } = picker;
  picker.pickFile = async () => {
    const file = picker.nextFile === null ? await chooseFile() : undefined;
    if (file !== undefined)
      picker.nextFile = { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    return pickFile();
  };
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}
