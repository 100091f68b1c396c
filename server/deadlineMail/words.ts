// The mail names assets and deadlines, and nothing else of a record. What users typed goes only in its plain-text body.
import type { Day } from "@restoration/core/dates/day";
import { groupLikeJobs } from "@restoration/core/maintenance/likeJobs";
import { groupBy } from "@restoration/core/records/groupBy";
import { compareText } from "@restoration/core/text/fold";
import dayjs from "dayjs";
import type { Mail } from "../mail/mailer";
import type { Deadline } from "./deadlines";

const HEADINGS = { past: "Overdue", today: "Due today", coming: "Coming up" };
type Urgency = keyof typeof HEADINGS;

const urgencyOf = (due: Day, today: Day): Urgency =>
  due < today ? "past" : due === today ? "today" : "coming";

const compareNames = new Intl.Collator("en", { numeric: true }).compare;

/** A name must not start a line of its own, reverse the words after it, or steer a terminal. */
const asOneLine = (text: string): string => text.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, " ").trim();

const titleOf = ({ title, renewal }: Deadline): string =>
  title || (renewal === "insurance" ? "Insurance" : "Registration");

function verbOf({ renewal }: Deadline, urgency: Urgency): string {
  if (renewal) return urgency === "past" ? "expired" : "expires";
  return urgency === "past" ? "was due" : "is due";
}

function lineOf(alike: Deadline[], urgency: Urgency): string {
  const [first] = alike as [Deadline];
  const assets = alike.map(({ assetName }) => assetName).sort(compareNames);
  const date = dayjs(first.due).format("D MMMM YYYY");
  return asOneLine(`- ${assets.join(", ")}: ${titleOf(first)} ${verbOf(first, urgency)} on ${date}`);
}

export function wordMail(
  deadlines: Deadline[],
  today: Day,
  unsubscribeUrl?: string,
): Pick<Mail, "subject" | "text"> {
  const soonestFirst = [...deadlines].sort((a, b) => compareText(a.due, b.due));
  const sections = [...groupBy(soonestFirst, ({ due }) => urgencyOf(due, today))].map(([urgency, group]) => ({
    heading: HEADINGS[urgency],
    lines: groupLikeJobs(group).map((alike) => lineOf(alike, urgency)),
  }));
  const counts = sections.map(
    ({ heading, lines }) =>
      `${lines.length} ${lines.length === 1 ? "deadline" : "deadlines"} ${heading.toLowerCase()}`,
  );
  const paragraphs = [
    ...sections.map(({ heading, lines }) => [heading, ...lines].join("\n")),
    "Already dealt with? Mark it as done or renewed in Restoration Tracker.",
    'To stop these mails, turn off "Deadlines by e-mail" in the app\'s Settings' +
      (unsubscribeUrl ? `, or open this link:\n${unsubscribeUrl}` : "."),
  ];
  return { subject: `Restoration Tracker: ${counts.join(", ")}`, text: paragraphs.join("\n\n") };
}
