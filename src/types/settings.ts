import type { Coordinates } from './geometry';

export type Units = 'km' | 'mi';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  homePoint: Coordinates | null;
  units: Units;
  theme: ThemePreference;
}
