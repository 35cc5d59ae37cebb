const path = require('node:path')
const rootConfig = require('../metro.config')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

config.watchFolders = [path.dirname(__dirname)]
config.transformer.getTransformOptions =
    rootConfig.transformer.getTransformOptions
// pdf-lib's ES build needs tslib's "module" export, which other web bundlers select by default.
config.resolver.unstable_conditionsByPlatform.web.push('module')

module.exports = config
