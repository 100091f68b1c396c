// The printed page that the documents share, and its plain parts.
import { t } from "@lingui/core/macro";
import type { Day } from "@restoration/core/dates/day";
import { chunksOf } from "@restoration/core/records/chunks";
import { formatDay } from "../../utils/format";
import { LANGUAGE } from "../../utils/locale";
import { markup, type Html } from "./html";
import { pageStyle } from "./pageStyle";

export function pageOf(title: string, today: Day, body: Html): string {
  const date = formatDay(today);
  return markup`<!doctype html>
<html lang="${LANGUAGE}"><head><meta charset="utf-8"><meta name="viewport" content="width=680">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src 'self' data: file:; style-src 'unsafe-inline'">
<title>${title}</title><style>${pageStyle(title)}</style></head>
<body>${body}<p class="quiet colophon">${t`From the owner's records, as they stood on ${date}.`}</p></body></html>`
    .source;
}

export type FactRow = [label: string, value: Html | string | number | false | null | undefined];

export function factTable(facts: FactRow[]): Html | false {
  const known = facts.filter(([, value]) => value);
  return (
    known.length > 0 &&
    markup`<table>${known.map(([label, value]) => markup`<tr><th class="label">${label}</th><td>${value}</td></tr>`)}</table>`
  );
}

/** Left out when it would be empty. */
export const section = (title: string, ...parts: (Html | false)[]): Html | false =>
  parts.some(Boolean) && markup`<h2>${title}</h2>${parts}`;

export const paragraph = (text: string | false | null): Html | false => !!text && markup`<p>${text}</p>`;

export const quiet = (text: string | false | null | undefined): Html | false =>
  !!text && markup`<div class="quiet">${text}</div>`;

/** Enough pixels for half a page's width at 300 to the inch. */
export const PLATE_EDGE = 1000;

export interface Plate {
  uri: string | undefined;
  caption: string;
}

/** Photos two to a row, each whole. One that could not be had is left out. */
export function plates(all: Plate[]): Html | false {
  const figures = all
    .filter(({ uri }) => uri)
    .map(
      ({ uri, caption }) =>
        markup`<figure><img alt="" src="${uri}"><figcaption>${caption}</figcaption></figure>`,
    );
  const rows = chunksOf(figures, 2).map((pair) => markup`<div class="plates">${pair}</div>`);
  return rows.length > 0 && markup`${rows}`;
}
