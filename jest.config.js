const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/react-native-skia",
];

const nodeProject = {
  displayName: "node",
  testMatch: ["<rootDir>/{app/dsp,app/storage,app/utils,bench,plugins,scripts}/**/*.test.js"],
  // Without this, each Math call in a DSP loop goes through the slow global proxy of the sandbox.
  sandboxInjectedGlobals: ["Math"],
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/test/support/skiaEnvironment.js",
    testMatch: ["<rootDir>/{app,dev,modules,test/acceptance}/**/*.test.{js,jsx}"],
    testPathIgnorePatterns: ["<rootDir>/app/(dsp|storage|utils)/"],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: [
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/test/support/setup.js",
    ],
    sandboxInjectedGlobals: ["Math"],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
  testTimeout: 120000,
};
