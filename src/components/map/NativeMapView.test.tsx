import { LogManager } from '@maplibre/maplibre-react-native';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';
import { AccessibilityInfo } from 'react-native';

import { createMapStyle } from '../../config/mapStyle';
import { themes } from '../../config/theme';
import { calculateAreaCamera } from './camera';
import type { MapViewProps } from './mapViewProps';
import { NativeMapView } from './NativeMapView';
import { prepareBasemap } from './prepareBasemap';

const mockCamera = { flyTo: jest.fn(), jumpTo: jest.fn() };
const mockSource = { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() };

jest.mock('./prepareBasemap', () => ({ prepareBasemap: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  const createMock = (name: string, getHandle = () => ({})) =>
    function MockComponent({ ref, ...props }: { ref?: React.Ref<object>; id?: string }) {
      useImperativeHandle(ref, getHandle);
      return <View testID={props.id ? `${name}:${props.id}` : name} {...props} />;
    };
  return {
    Map: createMock('Map'),
    Camera: createMock('Camera', () => mockCamera),
    GeoJSONSource: createMock('Source', () => mockSource),
    Layer: createMock('Layer'),
    LogManager: { onLog: jest.fn() },
  };
});

const URLS = { archive: 'file:///basemap.pmtiles', glyphs: 'file:///{fontstack}_{range}.pbf' };
const SIZE = { width: 390, height: 844 };
const INSETS = { top: 150, bottom: 350 };
const LONDON_AREA = { center: { lat: 51.5085, lon: -0.1257 }, radiusKm: 100 };
const LONDON_CAMERA = calculateAreaCamera(LONDON_AREA, { ...SIZE, insets: INSETS });

const PROPS: MapViewProps = {
  theme: themes.dark,
  area: LONDON_AREA,
  pins: [{ stadiumId: 'the-valley', name: 'The Valley', lat: 51.49, lon: 0.04, matchCount: 1 }],
  insets: INSETS,
  cameraResetCount: 0,
  accessibilityLabel: 'Map of 1 stadium',
  onStadiumsPress: jest.fn(),
  onLoadError: jest.fn(),
};

function buildPoint(properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [0.04, 51.49] }, properties };
}

const CLUSTER = buildPoint({ cluster_id: 3, point_count: 2 });
const CLUSTER_LEAVES = [buildPoint({ stadiumId: 'first' }), buildPoint({ stadiumId: 'second' })];

function layOutMap(layout: typeof SIZE) {
  return fireEventAsync(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
}

async function renderMap() {
  await renderAsync(<NativeMapView {...PROPS} />);
  await layOutMap(SIZE);
}

async function renderLoadedMap() {
  await renderMap();
  await fireEventAsync(screen.getByTestId('Map'), 'didFinishLoadingStyle');
  mockCamera.flyTo.mockClear();
  mockCamera.jumpTo.mockClear();
}

function updateMap(props: Partial<MapViewProps>) {
  return screen.rerenderAsync(<NativeMapView {...PROPS} {...props} />);
}

function pressFeature(feature: Feature) {
  const nativeEvent = { lngLat: [0.04, 51.49], features: [feature] };
  return fireEventAsync(screen.getByTestId('Source:pins'), 'press', { nativeEvent });
}

function emitLog(message: string) {
  const handleLog = jest.mocked(LogManager.onLog).mock.lastCall?.[0];
  return act(async () => handleLog?.({ level: 'error', tag: 'Mbgl', message }));
}

beforeEach(() => {
  jest.mocked(prepareBasemap).mockResolvedValue(URLS);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  mockSource.getClusterLeaves.mockResolvedValue(CLUSTER_LEAVES);
});

describe('rendering', () => {
  it('reads tiles from the prepared archive', async () => {
    await renderMap();

    const { sources } = screen.getByTestId('Map').props.mapStyle;
    expect(sources.basemap.url).toBe('pmtiles://file:///basemap.pmtiles');
  });

  it('restyles when the theme changes', async () => {
    await renderLoadedMap();

    await updateMap({ theme: themes.light });

    expect(screen.getByTestId('Map')).toHaveProp('mapStyle', createMapStyle('light', URLS));
  });

  it('disables rotation and pitch', async () => {
    await renderMap();

    expect(screen.getByTestId('Map').props).toMatchObject({
      touchRotate: false,
      touchPitch: false,
    });
  });

  it('has the accessibility label', async () => {
    await renderMap();

    expect(screen.getByRole('image', { name: 'Map of 1 stadium' })).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('starts on the area', async () => {
    await renderMap();

    expect(screen.getByTestId('Camera')).toHaveProp('initialViewState', LONDON_CAMERA);
  });

  it('applies an area that changed while the style was loading', async () => {
    await renderMap();
    await updateMap({ area: null });

    await fireEventAsync(screen.getByTestId('Map'), 'didFinishLoadingStyle');

    const europeCamera = calculateAreaCamera(null, { ...SIZE, insets: INSETS });
    expect(mockCamera.flyTo.mock.calls).toEqual([[expect.objectContaining(europeCamera)]]);
  });

  it.each<Partial<MapViewProps>>([
    { area: { ...LONDON_AREA, radiusKm: 25 } },
    { insets: { top: 150, bottom: 100 } },
    { cameraResetCount: 1 },
  ])('refits after the change %j', async (props) => {
    await renderLoadedMap();

    await updateMap(props);

    expect(mockCamera.flyTo).toHaveBeenCalledTimes(1);
  });

  it.each<Partial<MapViewProps>>([
    { area: { ...LONDON_AREA }, insets: { ...INSETS } },
    { pins: [] },
  ])('stays where the user panned after the change %j', async (props) => {
    await renderLoadedMap();

    await updateMap(props);

    expect(mockCamera.flyTo).not.toHaveBeenCalled();
  });

  it('stays where the user panned after the screen was hidden', async () => {
    await renderLoadedMap();

    await layOutMap({ width: 0, height: 0 });
    await layOutMap(SIZE);

    expect(mockCamera.flyTo).not.toHaveBeenCalled();
  });

  it('jumps when motion is reduced', async () => {
    await renderLoadedMap();
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

    await updateMap({ cameraResetCount: 1 });

    expect(mockCamera.jumpTo).toHaveBeenCalledWith(LONDON_CAMERA);
  });
});

describe('presses', () => {
  it('reports a pressed stadium', async () => {
    await renderLoadedMap();

    await pressFeature(buildPoint({ stadiumId: 'the-valley' }));

    expect(PROPS.onStadiumsPress).toHaveBeenCalledWith(['the-valley']);
  });

  it('zooms in on a pressed cluster', async () => {
    mockSource.getClusterExpansionZoom.mockResolvedValue(9);
    await renderLoadedMap();

    await pressFeature(CLUSTER);

    expect(mockCamera.flyTo.mock.lastCall[0].zoom).toBeGreaterThan(9);
  });

  it('reports all stadiums at one coordinate', async () => {
    mockSource.getClusterExpansionZoom.mockResolvedValue(13);
    await renderLoadedMap();

    await pressFeature(CLUSTER);

    expect(PROPS.onStadiumsPress).toHaveBeenCalledWith(['first', 'second']);
  });

  it('ignores a cluster that the source rejects', async () => {
    mockSource.getClusterExpansionZoom.mockRejectedValue(new Error('zoom_error'));
    await renderLoadedMap();

    await pressFeature(CLUSTER);

    expect(mockCamera.flyTo).not.toHaveBeenCalled();
  });
});

describe('onLoadError', () => {
  it('is called when the assets cannot be prepared', async () => {
    jest.mocked(prepareBasemap).mockRejectedValue(new Error('ENOSPC'));

    await renderMap();

    expect(PROPS.onLoadError).toHaveBeenCalledTimes(1);
  });

  it('is called when the style fails', async () => {
    await renderMap();

    await fireEventAsync(screen.getByTestId('Map'), 'didFailLoadingMap');

    expect(PROPS.onLoadError).toHaveBeenCalledTimes(1);
  });

  it('is called when MapLibre logs a tile failure', async () => {
    await renderLoadedMap();

    await emitLog('[Style]: Failed to load tile 6/31/21=>6 for source basemap: read error');

    expect(PROPS.onLoadError).toHaveBeenCalledTimes(1);
  });

  it('is not called for another log message', async () => {
    await renderLoadedMap();

    await emitLog('[OpenGL]: Unsupported extension');

    expect(PROPS.onLoadError).not.toHaveBeenCalled();
  });

  it('is not called after unmounting', async () => {
    await renderLoadedMap();
    await screen.unmountAsync();

    await emitLog('[Style]: Failed to load source basemap: read error');

    expect(PROPS.onLoadError).not.toHaveBeenCalled();
  });
});
