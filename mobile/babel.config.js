module.exports = {
  presets: ["babel-preset-expo"],
  plugins: ["@lingui/babel-plugin-lingui-macro"],
  // Jest cannot run a dynamic import.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
