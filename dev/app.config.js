const { expo: rootConfig } = require('../app.json');

// Asset and plugin paths in app.json are relative to the repository root.
function rebasePath(_key, value) {
    return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
}

const config = JSON.parse(JSON.stringify(rootConfig), rebasePath);

module.exports = {
    ...config,
    platforms: [...config.platforms, 'web'],
    web: { favicon: require.resolve(config.icon) },
};
