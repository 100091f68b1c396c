// Loads the app's words. The catalogues beside this file are compiled from the source by the build.
import "./pluralRules";
import { i18n } from "@lingui/core";
import * as z from "zod";
import { problemOf } from "@restoration/core/records/problem";
import { problemWords } from "../utils/problemWords";
import { messages } from "./en";

i18n.loadAndActivate({ locale: "en", messages });
z.config({ jitless: true, customError: (issue) => problemWords(problemOf(issue)) });
