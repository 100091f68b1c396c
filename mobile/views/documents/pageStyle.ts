// How the documents are set: like a sale catalogue, in the typefaces that every phone has.
import { PALETTES } from "../../constants/theme";
import { PAPER_SIZE } from "../../utils/locale";
import { markup, type Html } from "./html";

// Paper is white whatever the phone's theme.
const { text, meta, hairline, dueText, dangerText } = PALETTES.light;

export const PAGE_BOX = `size: ${PAPER_SIZE.width}pt ${PAPER_SIZE.height}pt; margin: 16mm;`;

/** Every sign but a letter or a digit is escaped, so that a name cannot end the string. */
const cssText = (words: string): string =>
  words.replace(/[^\p{L}\p{N}]/gu, (sign) => `\\${sign.codePointAt(0)?.toString(16).padStart(6, "0")}`);

export const pageStyle = (title: string): Html => markup`
  :root { --sans: Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  @page {
    ${PAGE_BOX}
    @bottom-left { content: "${cssText(title)}"; font: italic 8pt Georgia, serif; color: ${meta}; }
    @bottom-right { content: counter(page); font: 8pt Georgia, serif; color: ${meta}; }
  }
  * { box-sizing: border-box; }
  html { background: white; }
  body { margin: 0; color: ${text}; font: 10.5pt/1.45 "Iowan Old Style", Georgia, "Noto Serif", serif; overflow-wrap: anywhere; }
  @media screen { body { max-width: 760px; margin: auto; padding: 28px; } }
  h1 { margin: 0; font-size: 28pt; font-weight: normal; line-height: 1.12; }
  h2, .kicker, thead th { font: bold 8.5pt/1.3 var(--sans); letter-spacing: 0.1em; text-transform: uppercase; color: ${dueText}; }
  h2 { margin: 22pt 0 5pt; padding-bottom: 4pt; border-bottom: 1pt solid ${dueText}; break-after: avoid; }
  h3 { margin: 14pt 0 0; font-size: 14pt; font-weight: normal; break-after: avoid; }
  p { margin: 6pt 0; white-space: pre-wrap; orphans: 2; widows: 2; }
  a { color: inherit; }
  .kicker { margin: 0 0 8pt; }
  .lead { margin: 4pt 0 0; font-size: 13pt; font-style: italic; color: ${meta}; }
  .quiet, figcaption, th { font: 8.5pt/1.4 var(--sans); color: ${meta}; }
  .quiet { white-space: pre-wrap; }
  .colophon { margin-top: 18pt; }
  .warning { color: ${dangerText}; font-weight: bold; }
  .unbroken { display: inline-block; }
  .together { break-inside: avoid; }
  .new-page { break-before: page; }

  .title-page { text-align: center; }
  .title-page.with-cover { padding-top: 10mm; break-after: page; }
  .cover { display: block; width: 100%; max-height: 128mm; object-fit: contain; margin: 18pt auto 6pt; }
  .highlights { margin: 16pt auto 0; padding: 10pt 0 0; max-width: 125mm; border-top: 1pt solid ${dueText}; list-style: none; font-size: 11.5pt; }
  .highlights li { margin: 3pt 0; }

  .plates { display: flex; gap: 5mm; margin-top: 9pt; break-inside: avoid; }
  figure { margin: 0; width: calc(50% - 2.5mm); }
  figure img { display: block; width: 100%; height: 62mm; object-fit: contain; object-position: left bottom; }
  figcaption { margin-top: 3pt; }
  .thumbnail { display: block; width: 100%; height: 48pt; object-fit: cover; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.5pt solid ${hairline}; text-align: left; vertical-align: baseline; }
  td:last-child, th:last-child { padding-right: 0; }
  thead th { font-size: 7pt; color: ${meta}; }
  .label { width: 30%; }
  .date { width: 17%; }
  .number { width: 7%; }
  .evidence { width: 15%; text-align: right; }
  .amount { text-align: right; font-variant-numeric: lining-nums tabular-nums; }
  .dense { margin-top: 14pt; font-size: 9.5pt; }
  .dense td { vertical-align: top; }
`;
