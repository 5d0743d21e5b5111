module.exports = {
  name: 'Ōlaʻi',
  slug: 'olai',
  scheme: 'olai',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};
