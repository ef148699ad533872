import type { ColorScheme } from './theme';

const darkMapColors = {
  land: '#20262c',
  water: '#14181c',
  urban: '#293037',
  majorRoad: '#48535f',
  minorRoad: '#353e47',
  border: '#566270',
  majorLabel: '#d8e0e8',
  minorLabel: '#99aabb',
  countryLabel: '#8493a3',
  outsideArea: 'rgba(0,0,0,0.18)',
  markerOutline: '#14181c',
  anchor: '#5aa9ff',
};

export type MapColors = typeof darkMapColors;

const lightMapColors: MapColors = {
  land: '#f5f4f1',
  water: '#cddde6',
  urban: '#ebe8e1',
  majorRoad: '#cfc6b4',
  minorRoad: '#dedad0',
  border: '#b4b2ac',
  majorLabel: '#2c3440',
  minorLabel: '#5c6670',
  countryLabel: '#646d77',
  outsideArea: 'rgba(0,0,0,0.04)',
  markerOutline: '#ffffff',
  anchor: '#1769d6',
};

export const mapColors: Record<ColorScheme, MapColors> = {
  dark: darkMapColors,
  light: lightMapColors,
};
