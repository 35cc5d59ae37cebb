import {
    AndroidConfig,
    withGradleProperties,
    type ConfigPlugin,
} from 'expo/config-plugins'

/** Raises AsyncStorage's database limit on Android, whose default of 6 MB holds about 4,000 photo records. */
const withAsyncStorageSize: ConfigPlugin<{ readonly sizeMb: number }> = (
    config,
    { sizeMb },
) =>
    withGradleProperties(config, (gradleConfig) => ({
        ...gradleConfig,
        modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(sizeMb),
        ),
    }))

export default withAsyncStorageSize
