const { TestEnvironment } = require('jest-environment-node');

const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Provides the global `setTimeZone(name)`. A test cannot assign `process.env.TZ` itself,
 * because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = SYSTEM_TIME_ZONE;
    await super.teardown();
  }
};
