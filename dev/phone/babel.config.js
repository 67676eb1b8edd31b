module.exports = require('../../App/babel.config');
