export const LIGHT_MAP_COLORS = {
  land: '#EEF0E7',
  water: '#C3DBEA',
  park: '#D3E6CB',
  road: '#FFFFFF',
  building: '#E6E9DE',
  boundary: '#C5CBC0',
  label: '#5E6B64',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

export const DARK_MAP_COLORS: MapColors = {
  land: '#1B2320',
  water: '#11242F',
  park: '#1B3025',
  road: '#303B36',
  building: '#202925',
  boundary: '#3D4943',
  label: '#97A49D',
};
