module.exports = {
  ...require('./common.json'),
  ...require('./content.json'),
  ...require('./data.json'),
  ...require('./journal.json'),
  ...require('./lead.json'),
  ...require('./lookup.json'),
  ...require('./platform.json'),
  ...require('./seal.json'),
  ...require('./session.json'),
  ...require('./sharing.json'),
};
