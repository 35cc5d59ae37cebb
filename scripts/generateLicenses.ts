/** Writes the license notices of the npm packages and fonts that can ship in the app. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { format, resolveConfig } from 'prettier'
import { lockedPackages, ROOT_DIRECTORY } from './lockfile'

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/about/licenses.json')

/**
 * Name prefixes of transitive dependencies that run only on the build machine, in
 * development or on the web.
 */
const EXCLUDED_PREFIXES = [
    '@babel/generator',
    '@babel/plugin-',
    '@babel/preset-',
    '@babel/traverse',
    '@babel/types',
    '@expo/cli',
    '@expo/config',
    '@expo/devtools',
    '@expo/env',
    '@expo/fingerprint',
    '@expo/image-utils',
    '@expo/local-build-cache-provider',
    '@expo/metro',
    '@expo/plist',
    '@expo/require-utils',
    '@expo/schema-utils',
    '@jridgewell/',
    '@radix-ui/react-tabs',
    '@react-native/codegen',
    '@react-native/community-cli-plugin',
    '@react-native/gradle-plugin',
    '@types/',
    'babel-preset-expo',
    'barcode-detector',
    'convert-source-map',
    'expo-modules-autolinking',
    'expo-modules-cli',
    'find-up',
    'flow-parser',
    'hermes-compiler',
    'metro-source-map',
    'picocolors',
    'plist',
    'react-devtools-core',
    'react-refresh',
    'tinyglobby',
    'ws',
    'xml2js',
    'yargs',
]
/** Exceptions to `EXCLUDED_PREFIXES`. */
const INCLUDED_NAMES = ['@expo/metro-runtime']

interface LicenseNotice {
    readonly name: string
    readonly version: string
    readonly license: string
    /** Empty if the package has no license file. */
    readonly text: string
}

/** The package that bundles this font carries only the license of its own code. */
const ICON_FONT_NOTICE: LicenseNotice = {
    name: 'Material Design Icons',
    version: '7.4.47',
    license: 'Apache-2.0',
    text: '',
}

/** Searches the enclosing `node_modules` directories, as Node does. */
function resolveLocation(parentLocation: string, name: string): string {
    const location = path.posix.join(parentLocation, 'node_modules', name)
    return location in lockedPackages || parentLocation === '.'
        ? location
        : resolveLocation(path.posix.dirname(parentLocation), name)
}

function canShip(name: string): boolean {
    return (
        INCLUDED_NAMES.includes(name) ||
        !EXCLUDED_PREFIXES.some((prefix) => name.startsWith(prefix))
    )
}

function listShippedLocations(): string[] {
    const locations = new Set([''])
    // The iteration also visits the locations that it adds.
    for (const location of locations) {
        const names = Object.keys(lockedPackages[location]?.dependencies ?? {})
        for (const name of names.filter(canShip)) {
            locations.add(resolveLocation(location, name))
        }
    }
    return [...locations].slice(1)
}

function readNotice(location: string): LicenseNotice {
    const lockedPackage = lockedPackages[location]
    if (lockedPackage?.license === undefined) {
        throw new Error(`package-lock.json has no license for "${location}"`)
    }
    const directory = path.join(ROOT_DIRECTORY, location)
    const text = readdirSync(directory)
        .filter((fileName) => /^(licen[cs]e|notice|copying)/i.test(fileName))
        .map((fileName) =>
            readFileSync(path.join(directory, fileName), 'utf8')
                .replaceAll('\r', '')
                .trim(),
        )
        .join('\n\n')

    return {
        name: location.replace(/^.*node_modules\//, ''),
        version: lockedPackage.version,
        license: lockedPackage.license,
        text,
    }
}

function getNoticeText({ text, license }: LicenseNotice): string {
    return text || `https://spdx.org/licenses/${license}.html`
}

async function generateLicenses(): Promise<void> {
    const noticesById = new Map(
        listShippedLocations()
            .map(readNotice)
            .map((notice) => [`${notice.name}@${notice.version}`, notice]),
    )
    const notices = [...noticesById.values(), ICON_FONT_NOTICE].sort((a, b) =>
        a.name.localeCompare(b.name, 'en'),
    )
    const texts = [...new Set(notices.map(getNoticeText))]
    const packages = notices.map((notice) => ({
        name: notice.name,
        version: notice.version,
        license: notice.license,
        textIndex: texts.indexOf(getNoticeText(notice)),
    }))

    const formatOptions = {
        ...(await resolveConfig(OUTPUT_PATH)),
        filepath: OUTPUT_PATH,
    }
    writeFileSync(
        OUTPUT_PATH,
        await format(JSON.stringify({ packages, texts }), formatOptions),
    )
}

void generateLicenses()
