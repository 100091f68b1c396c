// Sends one account's mail if its time has come, and works out when the next is due.
import { preferencesIdOf, preferencesKind, type Preferences } from "@restoration/core/accounts/preferences";
import { addDays, earlierOf, laterOf, type Day } from "@restoration/core/dates/day";
import { isAddressRefused } from "../mail/mailer";
import type { Services } from "../services";
import { loadRows, recordOf } from "../sync/ownerTransaction";
import { deadlinesOf, type Deadline } from "./deadlines";
import { dayAt, firstMailDayFrom, mailInstantOn, mailTimeOf, type MailTime } from "./mailTime";
import { planMail, type MailedAhead } from "./plan";
import { claimSchedule, releaseSchedule, type MailSchedule, type Recipient } from "./schedules";
import { newUnsubscribeUrl } from "./unsubscribe";
import { wordMail } from "./words";

async function preferencesOf({ db }: Services, userId: string): Promise<Preferences> {
  const [record] = (await loadRows(db, [preferencesIdOf(userId)])).map(recordOf);
  return { ...preferencesKind.defaults, ...record?.fields } as Preferences;
}

/** Any change may have brought a deadline nearer, so the records are read at the next mail time: once a day at most. */
function plannedDayOf(
  { changed_at }: Recipient,
  { next_day, last_day }: MailSchedule,
  time: MailTime,
): Day | null {
  if (changed_at === null) return next_day;
  const afterChange = laterOf(firstMailDayFrom(changed_at, time), last_day ? addDays(last_day, 1) : "");
  return earlierOf(afterChange, next_day ?? afterChange);
}

/** A mail to an address that is refused for good is given up. The next gets one try, in case the mailbox is back. */
async function send(services: Services, user: Recipient, deadlines: Deadline[], today: Day): Promise<void> {
  const unsubscribeUrl = await newUnsubscribeUrl(services, user.id);
  try {
    await services.mailer.send({
      to: user.email,
      unsubscribeUrl,
      ...wordMail(deadlines, today, unsubscribeUrl),
    });
  } catch (error) {
    if (!isAddressRefused(error)) throw error;
  }
}

export async function mailAccount(services: Services, userId: string): Promise<void> {
  const claimed = await claimSchedule(services, userId);
  if (!claimed) return;
  const { user, schedule } = claimed;
  const { mailsDeadlines, reminderHour } = await preferencesOf(services, userId);
  const time = mailTimeOf(user.time_zone, reminderHour);
  const releaseUntil = (day: Day | null, done?: Partial<MailSchedule>): Promise<void> =>
    releaseSchedule(services, user, {
      ...schedule,
      ...done,
      next_day: day,
      next_at: day ? mailInstantOn(day, time) : null,
    });

  const plannedDay = mailsDeadlines ? plannedDayOf(user, schedule, time) : null;
  if (!plannedDay || mailInstantOn(plannedDay, time) > services.now()) return releaseUntil(plannedDay);

  const today = dayAt(services.now(), time);
  const mailedAhead = JSON.parse(schedule.mailed_ahead) as MailedAhead[];
  const plan = planMail(await deadlinesOf(services.db, userId), mailedAhead, plannedDay, today);
  if (plan.deadlines.length) await send(services, user, plan.deadlines, today);
  await releaseUntil(plan.nextDay, { last_day: today, mailed_ahead: JSON.stringify(plan.mailedAhead) });
}
