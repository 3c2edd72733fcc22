import { fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMapView } from '@/adapters/map/GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  PROVIDER_GOOGLE: 'google',
}));

it('centres the Google map on bounds that cross the antimeridian', () => {
  const bounds = { south: 20, north: 36, west: 140, east: -158 };
  render(
    <GoogleMapView
      bounds={bounds}
      insets={{ top: 0, right: 0, bottom: 0, left: 0 }}
      isInteractive
    />,
  );

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 200 } } });

  expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
    provider: 'google',
    initialCamera: { center: { longitude: expect.closeTo(171) } },
  });
});
