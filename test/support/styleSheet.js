// Jest lays nothing out, so a style sheet becomes an empty module.
module.exports = { process: () => ({ code: '' }) };
