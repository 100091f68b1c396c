import { markup } from "./html";
import { PAGE_BOX } from "./pageStyle";

/** Photographed pages, each whole on a sheet of its own. */
export const pagesHtml = (title: string, uris: string[]): string =>
  markup`<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title>
<style>@page { ${PAGE_BOX} } body { margin: 0; } img { display: block; width: 100%; height: 230mm; object-fit: contain; } img + img { break-before: page; }</style>
</head><body>${uris.map((uri) => markup`<img alt="" src="${uri}">`)}</body></html>`.source;
