const MIN_BAR_HEIGHT = 2;

/** Places bars on a shared zero line in a plot of `plotHeight`. A negative value hangs below the line. */
export function scaleBars(values: number[], plotHeight: number): { top: number; height: number }[] {
  const minimum = Math.min(0, ...values);
  const range = Math.max(0, ...values) - minimum;
  const scale = range === 0 ? 0 : plotHeight / range;
  const zeroLine = plotHeight + minimum * scale;
  return values.map(value => {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(value) * scale);
    return { top: value < 0 ? zeroLine : zeroLine - height, height };
  });
}
