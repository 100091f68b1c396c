// A bare engine has no SQLite. So work is first done in Node, and then again with the replies that SQLite gave there.

/** Adds each statement and its reply to `calls`. */
export function recordingSql(sql, calls) {
  const recorded = (method) => async (statement, params) => {
    const call = { statement };
    calls.push(call);
    call.reply = await sql[method](statement, params);
    return call.reply;
  };
  return { exec: recorded("exec"), run: recorded("run"), all: recorded("all") };
}

/** On a phone each statement goes to another thread, so `longestStretch` is the longest that a tap could wait. */
export function replayingSql(calls) {
  let next = 0;
  let answeredAt = Date.now();
  const answer = async (statement) => {
    const call = calls[next++];
    if (call?.statement !== statement) throw new Error(`This was not recorded in its place: ${statement}`);
    sql.longestStretch = Math.max(sql.longestStretch, Date.now() - answeredAt);
    answeredAt = Date.now();
    return call.reply;
  };
  const sql = { exec: answer, run: answer, all: answer, longestStretch: 0 };
  return sql;
}
