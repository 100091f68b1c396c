import { removeWhatHermesLacks } from "./likeHermes";

removeWhatHermesLacks();
// The app polyfills these two for its words. Core has no words, and gets no polyfill.
delete Intl.PluralRules;
delete Intl.Locale;
