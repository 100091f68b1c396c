// Hermes has no finer clock than Date.
const ROUNDS = 9;

export async function timesOf(work, rounds = ROUNDS) {
  const times = [];
  for (let round = 0; round < rounds; round++) {
    const start = Date.now();
    await work(round);
    times.push(Date.now() - start);
  }
  return times;
}
