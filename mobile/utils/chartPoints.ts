interface Point {
  x: number;
  y: number;
}

/** Scales values into a box, with the highest at the top. Equal values lie along the middle. */
export function chartPoints(values: Point[], box: { width: number; height: number; inset: number }): Point[] {
  const scale = (axis: keyof Point, length: number) => {
    const all = values.map((value) => value[axis]);
    const [low, high] = [Math.min(...all), Math.max(...all)];
    return (value: number): number =>
      box.inset + (high > low ? (value - low) / (high - low) : 0.5) * (length - 2 * box.inset);
  };
  const [across, up] = [scale("x", box.width), scale("y", box.height)];
  return values.map(({ x, y }) => ({ x: across(x), y: box.height - up(y) }));
}
