import type { Theme } from '../../config/theme';
import type { Coordinates } from '../../domain/distance';
import type { StadiumPin } from '../../domain/fixtures';

export interface MapArea {
  center: Coordinates;
  radiusKm: number;
}

export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  theme: Theme;
  /** Null shows Europe without a circle. */
  area: MapArea | null;
  pins: StadiumPin[];
  /** The camera fits the circle between these. */
  insets: MapInsets;
  /** The camera refits when area, insets or this number changes. */
  cameraResetCount: number;
  accessibilityLabel: string;
  /** Several ids when stadiums share a spot that zooming cannot separate. */
  onStadiumsPress: (stadiumIds: string[]) => void;
  onLoadError: () => void;
}
