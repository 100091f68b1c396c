const MOST_KEPT = 10_000;

/** For a pure function that is slow without a JIT, and is mostly asked the same few thousand things. */
export function memoized<Given extends string | number, Answer>(
  workOut: (given: Given) => Answer,
): (given: Given) => Answer {
  const answers = new Map<Given, Answer>();
  return (given) => {
    const known = answers.get(given);
    if (known !== undefined) return known;
    if (answers.size >= MOST_KEPT) answers.clear();
    const answer = workOut(given);
    answers.set(given, answer);
    return answer;
  };
}
