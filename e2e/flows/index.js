// The steps and locators that several specs share. Servers, fixtures and sign-in are in ../support.
module.exports = {
  ...require('./dates'),
  ...require('./files'),
  ...require('./locators'),
  ...require('./network'),
  ...require('./operator'),
  ...require('./reviewer'),
};
