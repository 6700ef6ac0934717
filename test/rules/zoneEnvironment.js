const {testEnvironment} = require('@react-native/jest-preset');
const ReactNativeEnvironment = require(testEnvironment);

/**
 * Gives tests `travelTo(zone)`. A test sees only a copy of `process.env`, so
 * the real clock's zone has to be set from out here.
 */
module.exports = class ZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.home = process.env.TZ;
    this.global.travelTo = zone => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({name}) {
    if (name === 'test_done') {
      process.env.TZ = this.home;
    }
  }
};
