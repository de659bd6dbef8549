// On the web, libraries that require "react-native" would run all of react-native-web at start-up, unless re-exports are lazy.
module.exports = { presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]] };
