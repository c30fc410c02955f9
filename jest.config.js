const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.tsx'],
  setupFiles: ['<rootDir>/src/__tests__/phone/nativeSide.tsx'],
  moduleNameMapper,
});

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,plugins}/**/__tests__/*.test.ts'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
