export interface Palette {
  /** From the zenith to the horizon. */
  sky: [string, string, string];
  /** The farthest and the nearest terrain. */
  terrain: [string, string];
  cloud: string;
  hasStars?: boolean;
}

export const PALETTES = {
  night: {
    sky: ['#070B1E', '#1A1F4A', '#5B3558'],
    terrain: ['#3A2C4D', '#08070F'],
    cloud: '#E0785A',
    hasStars: true,
  },
  dusk: {
    sky: ['#1D2552', '#8A4F7D', '#F7A266'],
    terrain: ['#7B4E6B', '#140E1A'],
    cloud: '#FFC2A1',
  },
  dawn: {
    sky: ['#4A73A8', '#D9A9A6', '#FFE0A8'],
    terrain: ['#A98792', '#261B22'],
    cloud: '#FFF1E0',
  },
  day: {
    sky: ['#2C72B8', '#7DB8E3', '#E2F0F4'],
    terrain: ['#9A9BAA', '#2E2220'],
    cloud: '#FFFFFF',
  },
  forest: {
    sky: ['#3F88BE', '#A5D2E4', '#F4F1DA'],
    terrain: ['#8FB0AE', '#11261D'],
    cloud: '#FFFFFF',
  },
  alpine: {
    sky: ['#123E86', '#5B94D0', '#F3D9C0'],
    terrain: ['#A58A96', '#3A1B14'],
    cloud: '#FFF8F0',
  },
  thermal: {
    sky: ['#02020C', '#0A0630', '#1C0B52'],
    terrain: ['#7A1D7E', '#14063A'],
    cloud: '#C43C75',
  },
} satisfies Record<string, Palette>;
