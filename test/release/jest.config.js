module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  testEnvironment: 'node',
  // Metro with a cold cache, on a busy machine.
  testTimeout: 600_000,
};
