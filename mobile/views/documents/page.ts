// The printed page that both documents share.
import { t } from "@lingui/core/macro";
import type { Day } from "@restoration/core/dates/day";
import { PALETTES } from "../../constants/theme";
import { formatDay } from "../../utils/format";
import { markup, type Html } from "./html";

// Paper is white whatever the phone's theme.
const { text, meta, hairline, dueText, dangerText } = PALETTES.light;

const STYLE = markup`
  @page { margin: 16mm; @bottom-right { content: counter(page); font: 8pt sans-serif; color: ${meta}; } }
  * { box-sizing: border-box; }
  html { background: white; }
  body { margin: 0; color: ${text}; font: 10.5pt/1.45 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  @media screen { body { padding: 28px; } }
  h1 { margin: 0; font-size: 26pt; line-height: 1.15; }
  h2 { margin: 20pt 0 4pt; padding-bottom: 4pt; border-bottom: 1.5pt solid ${dueText}; font-size: 12pt; color: ${dueText}; break-after: avoid; }
  p { margin: 6pt 0; white-space: pre-wrap; orphans: 2; widows: 2; }
  .lead { margin: 2pt 0 0; font-size: 13pt; color: ${meta}; }
  .kicker { margin: 0 0 4pt; font-size: 9pt; letter-spacing: 0.08em; text-transform: uppercase; color: ${meta}; }
  .quiet { color: ${meta}; font-size: 9pt; white-space: pre-wrap; }
  .warning { color: ${dangerText}; font-weight: bold; }
  .cover { display: block; max-width: 100%; max-height: 105mm; margin: 14pt auto 0; border-radius: 6pt; }
  .thumbnail { display: block; width: 100%; height: 48pt; object-fit: cover; border-radius: 3pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid ${hairline}; text-align: left; vertical-align: top; }
  th { font-weight: normal; color: ${meta}; }
  thead th { font-size: 9pt; border-bottom: 1.5pt solid ${dueText}; }
  .label { width: 30%; }
  .date { width: 18%; }
  .amount { text-align: right; font-variant-numeric: tabular-nums; }
  .dense { margin-top: 14pt; font-size: 9.5pt; }
`;

export function pageOf(title: string, today: Day, body: Html): string {
  const date = formatDay(today);
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=680">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title><style>${STYLE}</style></head>
<body>${body}<p class="quiet" style="margin-top: 18pt">${t`From the owner's records, as they stood on ${date}.`}</p></body></html>`
    .source;
}

type Fact = [label: string, value: string | number | false | null | undefined];

export function factTable(facts: Fact[]): Html | false {
  const known = facts.filter(([, value]) => value);
  return (
    known.length > 0 &&
    markup`<table>${known.map(([label, value]) => markup`<tr><th class="label">${label}</th><td>${value}</td></tr>`)}</table>`
  );
}

/** Left out when it would be empty. */
export const section = (title: string, ...parts: (Html | false)[]): Html | false =>
  parts.some(Boolean) && markup`<h2>${title}</h2>${parts}`;
