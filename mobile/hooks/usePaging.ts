import { useState } from "react";

export const FIRST_PAGE = 30;

/** How many rows a long list has read so far. It doubles as the user nears the end. */
export function usePaging(listKey: string): { limit: number; readMore: (rowsRead: number) => void } {
  const [paging, setPaging] = useState({ listKey, limit: FIRST_PAGE });
  const limit = paging.listKey === listKey ? paging.limit : FIRST_PAGE;
  return { limit, readMore: (rowsRead) => rowsRead >= limit && setPaging({ listKey, limit: limit * 2 }) };
}
