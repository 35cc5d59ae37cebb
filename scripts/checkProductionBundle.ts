import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import * as v from 'valibot'

const FORBIDDEN_SOURCE_PATTERN =
    /(^\/?(dev|test|bench)\/)|\/node_modules\/react-(native-web|dom)\//

const SourceMapSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ sources: v.array(v.string()) }),
)

/** Reads the source maps that `npm run build` wrote. */
function listBundledSources(platform: string): string[] {
    const directory = join('dist/_expo/static/js', platform)
    return readdirSync(directory)
        .filter((name) => name.endsWith('.map'))
        .flatMap(
            (name) =>
                v.parse(
                    SourceMapSchema,
                    readFileSync(join(directory, name), 'utf8'),
                ).sources,
        )
}

for (const platform of ['android', 'ios']) {
    const sources = listBundledSources(platform)
    assert.ok(
        sources.includes('/src/App.tsx'),
        `The ${platform} source map must list /src/App.tsx`,
    )
    assert.deepEqual(
        sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
        [],
    )
    console.log(
        `${platform}: ${sources.length} modules, none from dev/, test/ or bench/`,
    )
}
