const path = require('node:path')
const rootConfig = require('../metro.config')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

config.watchFolders = [path.dirname(__dirname)]
config.transformer.getTransformOptions =
    rootConfig.transformer.getTransformOptions

module.exports = config
