import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { CancelledError } from '@/lib/async/time-slicer';
import { ImportError } from '@/lib/history-import/import-error';
import type { ImportFailure, ImportProgress, ImportSummary } from '@/lib/history-import/summary';
import { importHistory } from '@/services/history-import/import-history';
import { isZipFile } from '@/services/history-import/read-file';
import { useDependencies, useServices } from './contexts';

type ImportState =
  | { status: 'idle' | 'cancelled' }
  | { status: 'running'; fileName: string; progress: ImportProgress }
  | { status: 'finished'; summary: ImportSummary }
  | { status: 'failed'; fileName: string; failure: ImportFailure };

interface HistoryImport {
  state: ImportState;
  /** True while the picker is open or is copying the file. */
  isPicking: boolean;
  pickFile: () => void;
  cancel: () => void;
}

/** Imports a picked file, or hands a zip to the bundle import. Unmounting cancels the import. */
export function useHistoryImport(): HistoryImport {
  const dependencies = useDependencies();
  const { database } = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controller = useRef<AbortController>(null);
  const cancel = (): void => controller.current?.abort();
  useEffect(() => () => controller.current?.abort(), []);

  async function importFile(path: string, fileName: string, signal: AbortSignal): Promise<void> {
    const showProgress = (progress: ImportProgress): void =>
      setState({ status: 'running', fileName, progress });
    showProgress({ stage: 'reading', percent: 0 });
    setState(
      await importHistory(database, dependencies, path, { signal, onProgress: showProgress }).then(
        (summary): ImportState => ({ status: 'finished', summary }),
        (error: unknown) => describeError(error, fileName),
      ),
    );
    // The system clears the cache directory itself if this fails.
    await dependencies.fileSystem.remove(path).catch(() => undefined);
  }

  const picking = useMutation({
    async mutationFn() {
      const { signal } = (controller.current = new AbortController());
      const file = await dependencies.documentPicker.pickFile();
      if (file === null) return;
      if (!(await isZipFile(dependencies.fileSystem, file.path)))
        void importFile(file.path, file.name, signal);
      else if (!signal.aborted) navigation.navigate('BundleImport', { path: file.path });
    },
    meta: { errorMessageKey: 'historyImport.pickFailed' },
  });
  return { state, isPicking: picking.isPending, pickFile: () => picking.mutate(), cancel };
}

function describeError(error: unknown, fileName: string): ImportState {
  if (error instanceof CancelledError) return { status: 'cancelled' };
  const failure = error instanceof ImportError ? error.reason : 'storageFailed';
  return { status: 'failed', fileName, failure };
}
