const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // The development tools create and delete files in .cache, which Metro need not watch.
    blockList: [defaultConfig.resolver.blockList, /[\\/]\.cache[\\/]/].flat(),
  },
});
