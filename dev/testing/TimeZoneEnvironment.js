const { TestEnvironment } = require('jest-environment-node');

const ORIGINAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Gives tests a global setTimeZone(name), which lasts until the end of the test. A test cannot set TZ itself, because
 * its process.env is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = ORIGINAL_TIME_ZONE;
  }
};
