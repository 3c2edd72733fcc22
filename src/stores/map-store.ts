import { create } from 'zustand';
import type { RegionFilter, VisitFilter } from '@/lib/explorer/pins';

export interface MapFilters extends VisitFilter {
  region: RegionFilter | null;
}

interface MapState {
  filters: MapFilters;
  showsCoverage: boolean;
  changeFilters: (changes: Partial<MapFilters>) => void;
  clearFilters: () => void;
  toggleCoverage: () => void;
}

const NO_FILTERS: MapFilters = { region: null, activityId: null, minimumRating: null };

export const useMapStore = create<MapState>(set => ({
  filters: NO_FILTERS,
  showsCoverage: true,
  changeFilters: changes => set(state => ({ filters: { ...state.filters, ...changes } })),
  clearFilters: () => set({ filters: NO_FILTERS }),
  toggleCoverage: () => set(state => ({ showsCoverage: !state.showsCoverage })),
}));
