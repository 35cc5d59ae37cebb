// Lets this file import other TypeScript files.
import 'tsx/cjs'
import type { ConfigContext, ExpoConfig } from 'expo/config'
import { existsSync } from 'node:fs'
import path from 'node:path'
import createAppConfig from '../app.config'

// Expo loads .env from the project root only, which here is dev/.
const ROOT_ENV_PATH = path.join(__dirname, '..', '.env')
if (existsSync(ROOT_ENV_PATH)) {
    process.loadEnvFile(ROOT_ENV_PATH)
}

/** A separate identifier gives the dev app its own sandbox, so fake values never enter a real library. */
function addDevSuffix(identifier: string | undefined): string | undefined {
    return identifier && `${identifier}.dev`
}

export default function createDevConfig(context: ConfigContext): ExpoConfig {
    const config = createAppConfig(context)

    return {
        ...config,
        name: `${config.name} Dev`,
        slug: `${config.slug}-dev`,
        scheme: `${config.slug}-dev`,
        platforms: ['android', 'ios', 'web'],
        android: {
            ...config.android,
            package: addDevSuffix(config.android?.package),
        },
        ios: {
            ...config.ios,
            bundleIdentifier: addDevSuffix(config.ios?.bundleIdentifier),
        },
        web: { output: 'single' },
    }
}
