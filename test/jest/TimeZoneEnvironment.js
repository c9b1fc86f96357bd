const { TestEnvironment } = require('jest-environment-node');

/** Adds a global setTimeZone. A test's own process.env is a copy, which Date does not read. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
