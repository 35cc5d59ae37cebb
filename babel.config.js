module.exports = function createBabelConfig(api) {
    // Metro applies React Compiler and resolves `import()` itself. Jest needs a plugin for each.
    const testPlugins = [
        [
            'babel-plugin-react-compiler',
            {
                sources: (fileName) =>
                    !/node_modules|(\.test\.tsx?$)/.test(fileName),
            },
        ],
        '@babel/plugin-transform-dynamic-import',
    ]

    return {
        presets: ['babel-preset-expo'],
        plugins: api.env('test') ? testPlugins : [],
    }
}
