import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceMapView } from '../../src/services/DeviceMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Polyline: (props) => <View testID="line" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
  };
});

const POINT = { lat: 48, lon: -122 };
const LAT_LNG = { latitude: 48, longitude: -122 };

const buildMap = (props) => <DeviceMapView focus={[{ ...POINT }]} markers={[]} {...props} />;
const emitMapEvent = (...eventArguments) => fireEvent(screen.getByTestId('map'), ...eventArguments);
const getInitialRegion = () => screen.getByTestId('map').props.initialRegion;

beforeEach(() => mockAnimateToRegion.mockClear());

describe('focus', () => {
  it('shows a few blocks around a single point', () => {
    render(buildMap());
    expect(getInitialRegion()).toEqual({ ...LAT_LNG, latitudeDelta: 0.005, longitudeDelta: 0.005 });
  });

  it('fits several points with padding', () => {
    render(buildMap({ focus: [POINT, { lat: 49, lon: -124 }] }));
    expect(getInitialRegion()).toEqual({
      latitude: 48.5,
      longitude: -123,
      latitudeDelta: 1.5,
      longitudeDelta: 3,
    });
  });

  it('sets no region without points', () => {
    render(buildMap({ focus: [] }));
    expect(getInitialRegion()).toBeUndefined();
  });

  it('does not refit for a new array with the same values', () => {
    render(buildMap());
    emitMapEvent('mapReady');
    screen.rerender(buildMap());
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('refits once for changed values, when the map is ready', () => {
    render(buildMap());
    screen.rerender(buildMap({ focus: [{ lat: 49, lon: -122 }] }));
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
    emitMapEvent('mapReady');
    expect(mockAnimateToRegion.mock.calls.map(([region]) => region.latitude)).toEqual([49]);
  });
});

describe('overlays', () => {
  it('draws the route line', () => {
    render(buildMap({ routeLine: [POINT] }));
    expect(screen.getByTestId('line').props).toMatchObject({ coordinates: [LAT_LNG], strokeWidth: 8 });
  });

  it('draws the circle', () => {
    render(buildMap({ circle: { ...POINT, radiusM: 60 } }));
    expect(screen.getByTestId('circle').props).toMatchObject({ center: LAT_LNG, radius: 60 });
  });

  it('draws the rider', () => {
    render(buildMap({ riderPosition: POINT }));
    expect(screen.getByLabelText('You are here').props.coordinate).toEqual(LAT_LNG);
  });
});

describe('events', () => {
  it('reports a pressed marker by ID', () => {
    const onMarkerPress = jest.fn();
    render(buildMap({ markers: [{ ...POINT, id: 's1', kind: 'stop', label: 'Oak St' }], onMarkerPress }));
    fireEvent.press(screen.getByLabelText('Oak St'));
    expect(onMarkerPress).toHaveBeenCalledWith('s1');
  });

  it.each([
    ['press', [[POINT]]],
    ['marker-press', []],
  ])('for the action %s, calls onMapPress with %j', (action, expectedCalls) => {
    const onMapPress = jest.fn();
    render(buildMap({ onMapPress }));
    emitMapEvent('press', { nativeEvent: { action, coordinate: LAT_LNG } });
    expect(onMapPress.mock.calls).toEqual(expectedCalls);
  });

  it('reports the center after a drag, but not after the next programmatic move', () => {
    const onCenterChange = jest.fn();
    render(buildMap({ onCenterChange }));
    emitMapEvent('panDrag');
    emitMapEvent('regionChangeComplete', LAT_LNG, {});
    emitMapEvent('regionChangeComplete', { latitude: 49, longitude: -122 }, {});
    expect(onCenterChange.mock.calls).toEqual([[POINT]]);
  });
});
