// What a sheet leaves open. Nothing is guessed without being asked.
import type { Meter } from "../meters/meter";

export interface Question {
  id: string;
  /** "dateOrder", "decimalMark", or the field that is asked for. */
  kind: string;
  /** The cell that raised it, if any. */
  example: string;
  /** What the example is compared with. */
  other?: string;
  options: string[];
  /** What the options stand for, where they are the ids of meters. */
  meters?: Meter[];
  /** The answer that stands until the user gives another. Without one, the rows wait. */
  assumed?: string;
  lines: number[];
}

/** By question id. */
export type Answers = Record<string, string>;

/** The answer that leaves a value, or a row, out. */
export const LEAVE_EMPTY = "none";
export const [YES, NO] = ["yes", "no"];
export const YES_OR_NO = [YES, NO];

const MOST_OF_A_KIND = 12;

export class Questions {
  private readonly asked = new Map<string, Question>();
  private readonly ownIds = new Map<string, Set<string>>();

  constructor(private readonly answers: Answers) {}

  /** Notes that the row on `line` depends on the question, and gives its answer so far. */
  ask(question: Omit<Question, "lines">, line: number): string | undefined {
    const existing = this.asked.get(question.id) ?? { ...question, lines: [] };
    if (existing.lines.at(-1) !== line) existing.lines.push(line);
    for (const option of question.options)
      if (!existing.options.includes(option)) existing.options = [...existing.options, option];
    this.asked.set(existing.id, existing);
    return this.answers[existing.id] ?? existing.assumed;
  }

  /** For a row that does not wait for the answer, but may go against it. */
  answerTo(id: string): string | undefined {
    return this.answers[id];
  }

  /** After a dozen questions of one kind, the rest share one, whose id is the kind. */
  idAmong(kind: string, subject: string | number): string {
    const id = `${kind}:${subject}`;
    const given = this.ownIds.get(kind) ?? new Set();
    this.ownIds.set(kind, given);
    if (given.size < MOST_OF_A_KIND) given.add(id);
    return given.has(id) ? id : kind;
  }

  get all(): Question[] {
    return [...this.asked.values()];
  }
}

export const isOpen = ({ id, assumed }: Question, answers: Answers): boolean => !(answers[id] ?? assumed);
