// Lets this file import other TypeScript files.
import 'tsx/cjs'
import type { ConfigContext, ExpoConfig } from 'expo/config'
import path from 'node:path'
import { version } from './package.json'
import { BUNDLED_SOUND_IDS } from './src/domain/reminder'
import { remindersText as en } from './src/i18n/locales/en/reminders'

const APPLICATION_ID = 'app.trigpoint.camera'
/** Increase it for each upload to a store. */
const BUILD_NUMBER = 1
const BRAND_COLOR = '#006A63'

/** The project template and library manifests declare these, and the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.ACTIVITY_RECOGNITION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_AUDIO',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
]

type ResolvePath = (repositoryPath: string) => string

function createPlugins(resolvePath: ResolvePath): ExpoConfig['plugins'] {
    return [
        'expo-router',
        'expo-localization',
        '@react-native-community/datetimepicker',
        '@react-native-vector-icons/material-design-icons',
        [
            'expo-splash-screen',
            {
                image: resolvePath('assets/splash-icon.png'),
                imageWidth: 120,
                backgroundColor: '#F4FBF9',
                dark: { backgroundColor: '#0E1514' },
            },
        ],
        [
            'expo-camera',
            {
                cameraPermission: en.iosPermissions.camera,
                microphonePermission: false,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission: en.iosPermissions.location,
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                locationFullAccuracyPermission: false,
                motionUsagePermission: false,
            },
        ],
        ['expo-sensors', { motionPermission: false }],
        [
            'expo-notifications',
            {
                icon: resolvePath('assets/notification-icon.png'),
                color: BRAND_COLOR,
                sounds: BUNDLED_SOUND_IDS.map((soundId) =>
                    resolvePath(`assets/sounds/${soundId}.wav`),
                ),
                enableRemoteNotifications: false,
            },
        ],
        [
            'expo-audio',
            {
                microphonePermission: false,
                recordAudioAndroid: false,
                enableBackgroundPlayback: false,
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission: en.iosPermissions.photoLibrary,
                microphonePermission: false,
            },
        ],
        [
            'expo-media-library',
            {
                savePhotosPermission: en.iosPermissions.photoLibraryAdd,
                granularPermissions: [],
            },
        ],
        [resolvePath('src/plugins/withAsyncStorageSize'), { sizeMb: 256 }],
    ]
}

export default function createAppConfig({
    projectRoot,
}: Pick<ConfigContext, 'projectRoot'>): ExpoConfig {
    // Expo resolves paths against projectRoot, which is dev/ when the dev config extends this one.
    const resolvePath: ResolvePath = (repositoryPath) =>
        `${path.relative(projectRoot, __dirname) || '.'}/${repositoryPath}`

    return {
        name: 'Trigpoint',
        slug: 'trigpoint',
        scheme: 'trigpoint',
        version,
        platforms: ['android', 'ios'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        primaryColor: BRAND_COLOR,
        icon: resolvePath('assets/icon.png'),
        experiments: { reactCompiler: true },
        android: {
            package: APPLICATION_ID,
            versionCode: BUILD_NUMBER,
            adaptiveIcon: {
                foregroundImage: resolvePath('assets/adaptive-icon.png'),
                monochromeImage: resolvePath('assets/monochrome-icon.png'),
                backgroundColor: BRAND_COLOR,
            },
            // Cloud backup stops at 25 MB and would later restore that stale copy.
            allowBackup: false,
            permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
            blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
        },
        ios: {
            bundleIdentifier: APPLICATION_ID,
            buildNumber: String(BUILD_NUMBER),
            config: { usesNonExemptEncryption: false },
            // A device backup includes the photos, so it must include their records too.
            infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
        },
        plugins: createPlugins(resolvePath),
        extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN },
    }
}
