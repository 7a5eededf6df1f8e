const { plugins, ...config } = require("../app.json").expo;

module.exports = { ...config, platforms: ["ios", "android", "web"] };
