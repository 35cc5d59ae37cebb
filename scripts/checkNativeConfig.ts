/** Runs `expo prebuild` on a temporary copy and checks the generated projects. Needs no platform SDK. */
import { AndroidConfig } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import {
    cpSync,
    existsSync,
    mkdtempSync,
    readFileSync,
    rmSync,
    symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { BUNDLED_SOUND_IDS } from '../src/domain/reminder'
import { lockedPackages, ROOT_DIRECTORY } from './lockfile'

const PROJECT_ENTRIES = [
    'app.config.ts',
    'package.json',
    'tsconfig.json',
    'assets',
    'src',
]

const EXPECTED_ANDROID_PERMISSIONS = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`)

const EXPECTED_IOS_USAGE_KEYS = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
]

/** The manifests that Gradle merges from npm packages. Those of Maven dependencies are not on disk. */
function listLibraryManifestPaths(): string[] {
    return Object.keys(lockedPackages)
        .map((location) =>
            path.join(
                ROOT_DIRECTORY,
                location,
                'android/src/main/AndroidManifest.xml',
            ),
        )
        .filter((manifestPath) => existsSync(manifestPath))
}

async function readMergedPermissions(
    appManifestPath: string,
): Promise<Set<string>> {
    const names = new Set<string>()
    for (const manifestPath of [
        ...listLibraryManifestPaths(),
        appManifestPath,
    ]) {
        const { manifest } =
            await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
        for (const { $: attributes } of manifest['uses-permission'] ?? []) {
            if (attributes['tools:node'] === 'remove') {
                names.delete(attributes['android:name'])
            } else {
                names.add(attributes['android:name'])
            }
        }
    }
    return names
}

function checkSounds(directory: string): void {
    for (const soundId of BUNDLED_SOUND_IDS) {
        const soundPath = path.join(directory, `${soundId}.wav`)
        assert.ok(existsSync(soundPath), `Expected a file at ${soundPath}`)
    }
}

async function checkAndroidProject(directory: string): Promise<void> {
    const manifestPath = path.join(
        directory,
        'app/src/main/AndroidManifest.xml',
    )

    assert.deepEqual(
        await readMergedPermissions(manifestPath),
        new Set(EXPECTED_ANDROID_PERMISSIONS),
    )
    assert.match(
        readFileSync(manifestPath, 'utf8'),
        /android:allowBackup="false"/,
    )
    assert.match(
        readFileSync(path.join(directory, 'gradle.properties'), 'utf8'),
        /^AsyncStorage_db_size_in_MB=256$/m,
    )
    checkSounds(path.join(directory, 'app/src/main/res/raw'))
}

function checkIosTarget(directory: string): void {
    const infoPlist = readFileSync(path.join(directory, 'Info.plist'), 'utf8')

    assert.deepEqual(
        new Set(infoPlist.match(/\bNS\w+UsageDescription/g)),
        new Set(EXPECTED_IOS_USAGE_KEYS),
    )
    assert.doesNotMatch(infoPlist, /UIBackgroundModes/)
    // Each plugin's default permission text starts with these words.
    assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/)
    assert.match(
        infoPlist,
        /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
    )
    assert.doesNotMatch(
        readFileSync(path.join(directory, 'Trigpoint.entitlements'), 'utf8'),
        /aps-environment/,
    )
    checkSounds(directory)
}

function generateProjects(directory: string): void {
    for (const entry of PROJECT_ENTRIES) {
        cpSync(path.join(ROOT_DIRECTORY, entry), path.join(directory, entry), {
            recursive: true,
        })
    }
    symlinkSync(
        path.join(ROOT_DIRECTORY, 'node_modules'),
        path.join(directory, 'node_modules'),
    )
    execFileSync(
        process.execPath,
        ['node_modules/.bin/expo', 'prebuild', '--no-install'],
        {
            cwd: directory,
            env: { ...process.env, CI: '1' },
            stdio: 'inherit',
        },
    )
}

async function checkNativeConfig(): Promise<void> {
    const directory = mkdtempSync(path.join(tmpdir(), 'trigpoint-prebuild-'))
    try {
        generateProjects(directory)
        await checkAndroidProject(path.join(directory, 'android'))
        checkIosTarget(path.join(directory, 'ios/Trigpoint'))
        console.log(
            'The Android and iOS projects have the expected configuration.',
        )
    } finally {
        rmSync(directory, { recursive: true })
    }
}

void checkNativeConfig()
