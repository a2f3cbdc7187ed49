module.exports = {
  ...require('./app'),
  ...require('./axe'),
  ...require('./chromium'),
  ...require('./fixtures'),
};
