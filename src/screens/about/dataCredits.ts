import { HVO_URL, USGS_URL } from '../../services/http/officialLinks';

export const DATA_CREDITS = [
  {
    title: 'U.S. Geological Survey',
    subtitle: 'Earthquakes, from the ANSS Comprehensive Catalog',
    url: USGS_URL,
  },
  {
    title: 'USGS Hawaiian Volcano Observatory',
    subtitle: 'Volcano status, notices, tilt and webcams',
    url: HVO_URL,
  },
  {
    title: 'NOAA Mauna Loa Observatory',
    subtitle: 'The webcam that faces Mauna Kea',
    url: 'https://gml.noaa.gov/obop/mlo/',
  },
  {
    title: 'Smithsonian Global Volcanism Program',
    subtitle: 'Eruption dates and vents, from Volcanoes of the World',
    url: 'https://volcano.si.edu',
  },
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Hawaiian coastlines, under the Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'NASA SRTM30 and NOAA ETOPO5',
    subtitle: 'Terrain and seafloor, from the relief tiles of KDE Marble',
    url: 'https://marble.kde.org',
  },
  { title: 'Natural Earth', subtitle: 'World coastlines', url: 'https://www.naturalearthdata.com' },
  {
    title: 'GeoNames',
    subtitle: 'Town locations, under CC BY 4.0',
    url: 'https://www.geonames.org',
  },
];
