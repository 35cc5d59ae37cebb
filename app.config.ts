// Lets this file import other TypeScript files.
import 'tsx/cjs'
import type { ConfigContext, ExpoConfig } from 'expo/config'
import path from 'node:path'
import { version } from './package.json'
import { APP_NAME } from './src/domain/appName'
import { LANGUAGES } from './src/domain/languages'
import { BUNDLED_SOUND_IDS } from './src/domain/reminder'
import { en } from './src/i18n/locales/en'
import { TRANSLATIONS } from './src/i18n/translations'

const APPLICATION_ID = 'app.trigpoint.camera'
/** Increase it for each upload to a store. */
const BUILD_NUMBER = 1
const BRAND_COLOR = '#006A63'

/** Permissions that the project template or a library can add and that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.ACTIVITY_RECOGNITION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_AUDIO',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    // Maven dependencies of expo-notifications: remote push, install referrer and launcher badges.
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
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

function createIosLocales(): ExpoConfig['locales'] {
    const entries = LANGUAGES.map((language) => {
        const { camera, location, photoLibrary, photoLibraryAdd } =
            TRANSLATIONS[language].iosPermissions
        const ios = {
            NSCameraUsageDescription: camera,
            NSLocationWhenInUseUsageDescription: location,
            NSPhotoLibraryUsageDescription: photoLibrary,
            NSPhotoLibraryAddUsageDescription: photoLibraryAdd,
        }
        return [language === 'zh' ? 'zh-Hans' : language, { ios }] as const
    })
    return Object.fromEntries(entries)
}

export default function createAppConfig({
    projectRoot,
}: Pick<ConfigContext, 'projectRoot'>): ExpoConfig {
    // Expo resolves paths against projectRoot, which is dev/ when the dev config extends this one.
    const resolvePath: ResolvePath = (repositoryPath) =>
        `${path.relative(projectRoot, __dirname) || '.'}/${repositoryPath}`

    return {
        name: APP_NAME,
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
        locales: createIosLocales(),
        plugins: createPlugins(resolvePath),
        extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN },
    }
}
