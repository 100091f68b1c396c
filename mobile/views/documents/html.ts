// HTML in which every value is text unless it is itself made by `html`.
import escapeHtml from "escape-html";

class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup;
type Value = Html | string | number | false | null | undefined | Value[];

function sourceOf(value: Value): string {
  if (Array.isArray(value)) return value.map(sourceOf).join("");
  if (value instanceof Markup) return value.source;
  return value || value === 0 ? escapeHtml(String(value)) : "";
}

export const markup = (parts: TemplateStringsArray, ...values: Value[]): Html =>
  new Markup(parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part));
