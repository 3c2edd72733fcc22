import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { press, renderApp } from '../support/app';
import { addPlace, addVisit } from '../support/history';

/** Shows the whole world at street scale, so that only the filter can remove a pin. */
function WorldMapView({ markers = [], onViewportChange }) {
  useEffect(() => {
    onViewportChange?.({
      center: { lat: 0, lon: 0 },
      zoom: 15,
      bounds: { south: -90, north: 90, west: -180, east: 180 },
    });
  }, [onViewportChange]);
  return markers.map(marker => (
    <Text key={marker.id} testID="pin">
      {marker.accessibilityLabel}
    </Text>
  ));
}

const listPinNames = () =>
  screen
    .getAllByTestId('pin')
    .map(pin => pin.props.children)
    .sort();

it('shows only the pins in the chosen country', async () => {
  await renderApp({
    async seed(database, phone) {
      phone.MapView = WorldMapView;
      await addVisit(database, await addPlace(database, { name: 'Soho' }), {
        start: '08:00',
        end: '09:00',
      });
      await addVisit(
        database,
        await addPlace(database, { name: 'Louvre', lat: 48.86, lon: 2.34 }),
        { start: '14:00', end: '15:00' },
      );
    },
  });
  await press('Map', 'tab');
  await press('Region');
  expect(listPinNames()).toEqual(['Louvre', 'Soho']);

  await press('France, 1 place', 'checkbox');

  expect(listPinNames()).toEqual(['Louvre']);
});
