import fc from "fast-check";
import { expect, test } from "vitest";
import { factWithoutAmounts, noteWithoutAmounts, proseWithoutAmounts } from "./amounts";

test.each([
  ["Parts cost", "$4,200.00"],
  ["Purchase price", "45000"],
  ["Purchase price", "1987"],
  ["Purchase price", "£2k"],
  ["Parts (USD)", "4"],
  ["Engine", "4200"],
  ["Number plates", "45"],
  ["Storage per year", "2000"],
  ["Cost to date", "2000"],
  ["Teile", "4.200,00 €"],
  ["Teile", "4'200.–"],
  ["Pièces", "4\u202f200,50"],
  ["Części", "420 zł"],
  ["Запчасти", "4200руб"],
  ["部品代", "４２００円"],
  ["قطع", "٤٢٠٠"],
  ["Spares", "Rs1,20,000"],
  ["Spares", "CHF4200"],
  ["Alkatrész", "4200 Ft"],
  ["Refund", "(40.00)"],
  ["Estimate", "400-500"],
  ["F", "310.5"],
])("%s: %s is left out whole, as a note's line and as a fact", (label, value) => {
  expect(noteWithoutAmounts(`New floats\n${label}: ${value}\nTags: fuel`)).toBe("New floats\nTags: fuel");
  expect(factWithoutAmounts({ label, value })).toBe("");
});

test.each([
  ["Filter", "GFE-121"],
  ["Oil", "20W-50"],
  ["Oil", "4.5 litres of 10w40, then SAE 30"],
  ["Head bolts", "65 Nm, or 48 lb-ft"],
  ["Tyres", "185/70 R15 at 28 psi"],
  ["Engine number", "204511"],
  ["Engine no.", "7R02C154321"],
  ["Motornummer", "1 204 511"],
  ["Numéro de moteur", "204511"],
  ["Part #", "113 105 245"],
  ["Mileage", "45k"],
  ["Purchase date", "1987"],
  ["Date paid", "2026-05-19"],
  ["Tax due", "01/05/2027"],
  ["TÜV", "31.03.2027"],
  ["Next", "3 Jun 2027 or May 19, 2028 at 14:30"],
  ["Remark", "4 new plugs, the first since 1998"],
  ["Kept at", "North barn"],
])("%s: %s is kept", (label, value) => {
  expect(noteWithoutAmounts(`${label}: ${value}`)).toBe(`${label}: ${value}`);
  expect(factWithoutAmounts({ label, value })).toBe(value);
});

test("a letter before cents or thousands does not make a part number", () => {
  expect(noteWithoutAmounts("Spares: R4,200.00 for M8 studs")).toBe("Spares: R[…] for M8 studs");
});

test("a cell of several lines loses the amounts on each, and keeps its words", () => {
  const note = "Ran 500 laps\nTeile: Kolben 420\r\n\nRinge 80: neu\n95\nDichtung GFE-121 12,50\nOil: 20W-50";
  expect(noteWithoutAmounts(note)).toBe(
    "Ran 500 laps\nTeile: Kolben […]\n\nRinge […]: neu\nDichtung GFE-121 […]\nOil: 20W-50",
  );
  expect(factWithoutAmounts({ label: "Labour", value: "3 h at 80/h\n240" })).toBe("3 h at […]/h");
});

test.each([
  ["Resprayed in 1998 $9,100 all in", "Resprayed in 1998 $[…] all in"],
  ["Chrome was 1.200,50 € and the hood EUR 900.", "Chrome was […] € and the hood EUR […]."],
  ["Expect $400-500, or 300 to 350 gbp", "Expect $[…], or […] gbp"],
  ["A sister car made £1.2 million", "A sister car made £[…]"],
  ["Gave him 200 quid", "Gave him […] quid"],
  ["Paid about 4500 for the hull", "Paid about […] for the hull"],
  ["Bought in 1998 for 9,500", "Bought in 1998 for […]"],
  ["Price: 45000", "Price: […]"],
])("prose loses its amounts: %s", (text, printed) => {
  expect(proseWithoutAmounts(text)).toBe(printed);
});

test.each([
  "Bought a 1967 Mustang with the 289, one of 4200 built. Sold in 1998 to its 3rd owner.",
  "Fitted 204511 and GFE-121, gap 0.025, at 81,200 miles",
  "A total of 300 hours",
  "REPLACED ALL 4 TYRES",
  "",
])("ordinary prose is untouched: %s", (text) => {
  expect(proseWithoutAmounts(text)).toBe(text);
  expect(noteWithoutAmounts(text)).toBe(text);
});

test("no amount survives under an unknown label, however a country writes it", () => {
  const locales = fc.constantFrom(
    "en-US",
    "en-IN",
    "de-DE",
    "de-CH",
    "fr-FR",
    "sv-SE",
    "pt-BR",
    "ja-JP",
    "ar-EG",
    "hu-HU",
    "en-ZA",
    "ms-MY",
  );
  const currencies = fc.constantFrom(
    undefined,
    "USD",
    "EUR",
    "CHF",
    "SEK",
    "BRL",
    "JPY",
    "INR",
    "HUF",
    "ZAR",
    "MYR",
  );
  fc.assert(
    fc.property(fc.nat(), locales, currencies, (hundredths, locale, currency) => {
      const cell = (hundredths / 100).toLocaleString(locale, currency && { style: "currency", currency });
      expect(noteWithoutAmounts(`Osat: ${cell}`)).not.toMatch(/\p{Nd}/u);
    }),
    { numRuns: 2000, seed: 1 },
  );
});
