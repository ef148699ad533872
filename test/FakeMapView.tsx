import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { MapViewProps } from '../src/components/map/mapViewProps';

export function FakeMapView(_props: MapViewProps) {
  return <View testID="map" />;
}

export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getByType(FakeMapView).props;
}

export function listPinNames(): string[] {
  return getMapProps().pins.map(({ name }) => name);
}
