const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-navigation',
  '@react-native',
  '@dr.pogodin',
  '@shopify/flash-list',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.js'],
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};
