module.exports = {
  name: 'Ōlaʻi',
  slug: 'olai',
  platforms: ['web'],
  web: { bundler: 'metro', favicon: '../../assets/brand/splash.png' },
};
