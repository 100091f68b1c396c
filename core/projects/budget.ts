// What a project has budgeted, committed and spent.
import type { Component } from "./project";
import type { InvoiceDetails, ProjectDetails } from "./projectDetails";

export interface Figures {
  budgeted: number;
  committed: number;
  actual: number;
}

export interface BudgetLine extends Figures {
  /** Null for costs whose component was deleted on another phone. */
  component: Component | null;
}

export const varianceOf = ({ budgeted, actual }: Figures): number => budgeted - actual;
export const isOver = (figures: Figures): boolean => varianceOf(figures) < 0;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Shares `extra` out in proportion, by largest remainder, with ties to the earlier line. Lines of zero share equally. */
export function withShares(amounts: number[], extra: number): number[] {
  // The products can be past what a double holds exactly.
  const weights = amounts.map((amount) => BigInt(sum(amounts) ? amount : 1));
  const whole = weights.reduce((total, weight) => total + weight, 0n);
  const shares = weights.map((weight, index) => ({
    index,
    share: Number((weight * BigInt(extra)) / whole),
    remainder: Number((weight * BigInt(extra)) % whole),
  }));
  const left = extra - sum(shares.map(({ share }) => share));
  for (const line of [...shares]
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, left))
    line.share++;
  return shares.map(({ index, share }) => (amounts[index] ?? 0) + share);
}

export const invoiceTotal = ({
  lines,
  tax,
  shipping,
}: Pick<InvoiceDetails, "tax" | "shipping"> & { lines: { amount: number }[] }): number =>
  sum(lines.map(({ amount }) => amount)) + tax + shipping;

export const receivedParts = ({ invoices }: ProjectDetails): Set<string | null> =>
  new Set(invoices.flatMap(({ lines }) => lines.map(({ partId }) => partId)));

export function budgetOf(details: ProjectDetails): { lines: BudgetLine[]; total: Figures } {
  const byComponent = new Map(
    details.components.map((component): [string, BudgetLine] => [
      component.id,
      { component, budgeted: component.budgeted, committed: 0, actual: 0 },
    ]),
  );
  const stray: BudgetLine = { component: null, budgeted: 0, committed: 0, actual: 0 };
  const lineOf = (componentId = ""): BudgetLine => byComponent.get(componentId) ?? stray;
  const received = receivedParts(details);
  for (const part of details.parts) {
    if (!received.has(part.id)) lineOf(part.componentId).committed += part.qty * part.estUnitPrice;
  }
  for (const { lines, tax, shipping } of details.invoices) {
    // Two phones can each delete one of an invoice's last two lines. Its tax is still spent.
    const amounts = lines.length ? lines.map(({ amount }) => amount) : [0];
    withShares(amounts, tax + shipping).forEach(
      (cost, index) => (lineOf(lines[index]?.componentId).actual += cost),
    );
  }
  const lines = [...byComponent.values(), ...(stray.committed || stray.actual ? [stray] : [])];
  const totalOf = (figure: keyof Figures): number => sum(lines.map((line) => line[figure]));
  return {
    lines,
    total: { budgeted: totalOf("budgeted"), committed: totalOf("committed"), actual: totalOf("actual") },
  };
}

/** One that is in use must have its parts and invoice lines reassigned before it can be deleted. */
export const isComponentInUse = ({ parts, invoices }: ProjectDetails, id: string): boolean =>
  [...parts, ...invoices.flatMap(({ lines }) => lines)].some(({ componentId }) => componentId === id);
