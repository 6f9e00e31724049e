module.exports = {
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testTimeout: 60_000,
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Many dependencies publish only ES modules, which Jest cannot load untransformed.
  transformIgnorePatterns: ['/node_modules/google-libphonenumber/'],
};
