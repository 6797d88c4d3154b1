const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the `timeZone` of its environment options. A test cannot set `TZ` itself,
 * because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    constructor(config, context) {
        super(config, context);
        this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
        this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    }

    async setup() {
        await super.setup();
        process.env.TZ = this.timeZone;
    }

    async teardown() {
        process.env.TZ = this.originalTimeZone;
        await super.teardown();
    }
};
