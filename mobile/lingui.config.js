module.exports = {
  sourceLocale: "en-US",
  locales: ["en-US", "en-GB"],
  fallbackLocales: { default: "en-US" },
  catalogs: [
    {
      path: "<rootDir>/locales/{locale}",
      include: ["app", "components", "data", "hooks", "services", "utils", "views"].map(
        (folder) => `<rootDir>/${folder}`,
      ),
    },
    // Only the messages that differ from the source, so that the app does not carry every sentence twice.
    { path: "<rootDir>/locales/changes/{locale}", include: [] },
  ],
};
