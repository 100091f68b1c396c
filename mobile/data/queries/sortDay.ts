// Core's `sortDayOf`, as SQL on `jobs`.
import { NEVER } from "@restoration/core/maintenance/meterDates";

export const HAS_OVERDUE_DAY = `overdue_from < '${NEVER}'`;
export const LACKS_OVERDUE_DAY = `overdue_from = '${NEVER}'`;
export const SORT_DAY = `iif(${HAS_OVERDUE_DAY}, overdue_from, date(body ->> 'due', '+1 day'))`;
