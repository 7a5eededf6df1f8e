const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{js,jsx}", "test/**"];

const DEVICE_IMPORTS = {
  group: ["**/dev/**", "**/services/**"],
  message: "Services reach the app through the `services` prop of App.",
};
const AUDIBLE_CONTROLS = {
  name: "react-native",
  importNames: ["Alert", "Button", "Pressable", "Switch", "TouchableHighlight", "TouchableOpacity"],
  message: "These make a touch sound on Android, which VOX puts on the air. Use AppPressable.",
};
const FRAMEWORK_IMPORTS = {
  group: ["react", "react-native*", "expo", "expo-*", "@shopify/*"],
  message: "app/dsp is plain JavaScript and must run in Node and bare Hermes.",
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "dev/public/", "android/", "ios/"] },
  expoConfig,
  prettierConfig,
  {
    files: ["*.config.js", "dev/*.js", "bench/**", "plugins/**", "scripts/**", ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ["app/**"],
    ignores: [...TEST_FILES, "**/AppPressable.jsx"],
    rules: {
      "no-restricted-imports": ["error", { paths: [AUDIBLE_CONTROLS], patterns: [DEVICE_IMPORTS] }],
    },
  },
  {
    files: ["app/dsp/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEVICE_IMPORTS, FRAMEWORK_IMPORTS] }],
    },
  },
]);
