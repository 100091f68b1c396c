// Takes away what the phones' JavaScript engine lacks, so that Node and Chromium cannot hide a crash on phones.

/** It also runs in a page, so it may use nothing from outside itself. */
export function removeWhatHermesLacks() {
  for (const name of ["RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter", "supportedValuesOf"])
    delete Intl[name];
  delete Intl.NumberFormat.prototype.formatToParts;
  const { NumberFormat } = Intl;
  Intl.NumberFormat = new Proxy(NumberFormat, {
    construct(_, [locale, options]) {
      if (options?.notation === "compact") throw new RangeError("Hermes has no compact notation on iOS.");
      return new NumberFormat(locale, options);
    },
  });
}
