function createPhoneProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    // Metro implements import() itself; Jest needs it compiled to require().
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro follows this package's "react-native" field, which Jest ignores.
    moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupDevice.ts', '<rootDir>/test/support/failOnConsole.ts'],
  };
}

module.exports = {
  projects: [createPhoneProject('ios'), createPhoneProject('android')],
  globalSetup: '<rootDir>/test/support/startApiProcess.js',
  testTimeout: 180_000,
};
