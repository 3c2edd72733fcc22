import { type Context, createContext, useContext } from 'react';
import type { Formatter } from '@/lib/format/formatter';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { Services } from '@/runtime/services';

export const DependenciesContext = createContext<Dependencies | null>(null);
export const ServicesContext = createContext<Services | null>(null);
export const FormatterContext = createContext<Formatter | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}

function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
