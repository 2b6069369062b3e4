const { dirname } = require('node:path');

module.exports = { ...require('../metro.shared')(__dirname), watchFolders: [dirname(__dirname)] };
