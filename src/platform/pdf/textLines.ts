/** Runs at most this many character heights apart belong to one line. */
const MAX_GAP_RATIO = 2;

/** A run of text as pdf.js reports it. `transform` is its PDF text matrix. */
export interface TextRun {
  str: string;
  width: number;
  height: number;
  transform: number[];
}

function isContinuation(previous: TextRun, run: TextRun): boolean {
  const [scaleX = 1, skewY = 0, , , previousX = 0, previousY = 0] = previous.transform;
  const [, , , , x = 0, y = 0] = run.transform;
  const angle = Math.atan2(skewY, scaleX);
  const advance = (x - previousX) * Math.cos(angle) + (y - previousY) * Math.sin(angle);
  const baselineOffset = (y - previousY) * Math.cos(angle) - (x - previousX) * Math.sin(angle);
  return (
    Math.abs(baselineOffset) < run.height / 2 &&
    Math.abs(advance - previous.width) <= run.height * MAX_GAP_RATIO
  );
}

/** Joins the runs that pdf.js splits at wide spaces. Returns the lines, the largest first. */
export function joinTextRuns(runs: TextRun[]): string[] {
  const lines: { text: string; lastRun: TextRun }[] = [];
  for (const run of runs.filter(({ str }) => str.trim() !== '')) {
    const line = lines.at(-1);
    if (line && isContinuation(line.lastRun, run)) {
      line.text += ` ${run.str}`;
      line.lastRun = run;
    } else {
      lines.push({ text: run.str, lastRun: run });
    }
  }
  return lines
    .sort((first, second) => second.lastRun.height - first.lastRun.height)
    .map(({ text }) => text);
}
