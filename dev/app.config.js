const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: ['web'],
  plugins: [],
  icon: '../assets/images/icon.png',
  web: { favicon: '../assets/images/icon.png' },
};
