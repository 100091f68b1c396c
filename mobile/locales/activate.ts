// Loads the app's words. The catalogues beside this file are compiled from the source by the build.
import "./pluralRules";
import { i18n } from "@lingui/core";
import * as z from "zod";
import { problemOf } from "@restoration/core/records/problem";
import { LANGUAGE } from "../utils/locale";
import { problemWords } from "../utils/problemWords";
import { messages as british } from "./changes/en-GB";
import { messages as american } from "./en-US";

i18n.loadAndActivate({
  locale: LANGUAGE,
  messages: LANGUAGE === "en-GB" ? { ...american, ...british } : american,
});
z.config({ jitless: true, customError: (issue) => problemWords(problemOf(issue)) });
