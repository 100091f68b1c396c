// Screens and the phone's own services, under each platform's preset. The data layer's tests run in Vitest.
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/data/"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/phoneModules.ts"],
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    "^axios$": require.resolve("axios").replace(/node([\\/])axios/, "browser$1axios"),
    // As Metro does. The package's compiled copy is for an older Reanimated.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|.*expo|@react-navigation|standard-navigation|@shopify|@formatjs|jose|node-diff3|uuid|country-to-currency))",
  ],
  transform: { "\\.mjs$": "babel-jest" },
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
