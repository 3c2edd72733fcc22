import { create } from 'zustand';
import type { Period } from '@/lib/insights/periods';
import type { TrendScale, TrendTarget } from '@/lib/insights/trend-target';

interface InsightsState {
  /** A scale stands for its current period, also across midnight. */
  selection: TrendScale | Period;
  /** Null follows the activity with the most time. */
  target: TrendTarget | null;
  selectPeriod: (selection: TrendScale | Period) => void;
  selectTarget: (target: TrendTarget) => void;
}

export const useInsightsStore = create<InsightsState>(set => ({
  selection: 'week',
  target: null,
  selectPeriod: selection => set({ selection }),
  selectTarget: target => set({ target }),
}));
