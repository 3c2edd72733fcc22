import { create } from 'zustand';
import type { DayKey } from '@/lib/time/days';

export type HubSegment = 'timeline' | 'map' | 'insights' | 'journal';

interface HomeState {
  segment: HubSegment;
  /** Null follows today, also across midnight. */
  selectedDay: DayKey | null;
  selectSegment: (segment: HubSegment) => void;
  selectDay: (day: DayKey | null) => void;
}

export const useHomeStore = create<HomeState>(set => ({
  segment: 'timeline',
  selectedDay: null,
  selectSegment: segment => set({ segment }),
  selectDay: selectedDay => set({ segment: 'timeline', selectedDay }),
}));
