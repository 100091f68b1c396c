module.exports = {
  sourceLocale: "en",
  locales: ["en"],
  fallbackLocales: { default: "en" },
  catalogs: [
    {
      path: "<rootDir>/locales/{locale}",
      include: ["app", "components", "data", "hooks", "services", "utils", "views"].map(
        (folder) => `<rootDir>/${folder}`,
      ),
    },
  ],
};
