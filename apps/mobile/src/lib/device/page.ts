/** What only a browser page needs; a phone does none of it. */
export const page = {
  setTitle: (() => undefined) as (title: string, guideName: string) => void,
  /** The name that the server wrote into the page, known before any call is answered. */
  guideName: (): string | undefined => undefined,
  keepForOffline: (): void => undefined,
  /** Returns the way to stop asking. */
  askBeforeClosing: (): (() => void) => () => undefined,
  /** Stays on the page at the browser's Back, if `takesOver` says so. Returns the way to stop. */
  interceptBack: (() => () => undefined) as (takesOver: () => boolean) => () => void,
};
