import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useShowToast } from '@/components/ui/Toast';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The toast for a failure. Null when the screen shows the failure itself. */
      errorMessageKey?: ParseKeys | null;
    };
  }
}

/** Queries read local data, so they ignore the network and stay fresh until the next commit. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', staleTime: Infinity, retry: false },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
        mutationCache: new MutationCache({
          onError(_error, _input, _context, mutation) {
            const messageKey = mutation.meta?.errorMessageKey;
            if (messageKey === null) return;
            // The keyboard would cover the toast.
            Keyboard.dismiss();
            showToast({ message: t(messageKey ?? 'common.saveFailed') });
          },
        }),
      }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
