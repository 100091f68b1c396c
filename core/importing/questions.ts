// What a sheet leaves open. Nothing is guessed without being asked.
import type { Meter } from "../meters/meter";

export interface Question {
  id: string;
  /** "dateOrder", "decimalMark", or the field that is asked for. */
  kind: string;
  /** The cell that raised it, if any. */
  example: string;
  options: string[];
  /** What the options stand for, where they are the ids of meters. */
  meters?: Meter[];
  /** The answer that stands until the user gives another. Without one, the rows wait. */
  assumed?: string;
  lines: number[];
}

/** By question id. */
export type Answers = Record<string, string>;

export class Questions {
  private readonly asked = new Map<string, Question>();

  constructor(private readonly answers: Answers) {}

  /** Notes that the row on `line` depends on the question, and gives its answer so far. */
  ask(question: Omit<Question, "lines">, line: number): string | undefined {
    const existing = this.asked.get(question.id) ?? { ...question, lines: [] };
    if (existing.lines.at(-1) !== line) existing.lines.push(line);
    existing.options = [...new Set([...existing.options, ...question.options])];
    this.asked.set(existing.id, existing);
    return this.answers[existing.id] ?? existing.assumed;
  }

  get all(): Question[] {
    return [...this.asked.values()];
  }
}

export const isOpen = ({ id, assumed }: Question, answers: Answers): boolean => !(answers[id] ?? assumed);
