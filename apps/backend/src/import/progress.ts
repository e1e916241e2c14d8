export type Progress = (stage: string, done: number, total: number) => void;

const REDRAW_MS = 100;
const LOG_MS = 2000;

/** Redraws one line on a terminal. Into a log, it writes a line now and then and at the end of each stage. */
export function showProgress(stream: { isTTY?: boolean; write(text: string): unknown }): Progress {
  let shownAt = Date.now();
  return (stage, done, total) => {
    if (done < total && Date.now() - shownAt < (stream.isTTY ? REDRAW_MS : LOG_MS)) return;
    shownAt = Date.now();
    const text = `${stage} ${done} of ${total}`;
    stream.write(stream.isTTY ? `\r${text}${done < total ? '' : '\n'}` : `${text}\n`);
  };
}
