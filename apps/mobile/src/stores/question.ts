import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  dismissal?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ pending?: Question & { answer(yes: boolean): void } }>(() => ({}));

/** Asks in a dialog. Not from inside a Sheet: iOS shows one modal at a time. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().pending?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ pending: undefined });
      resolve(yes);
    };
    useQuestion.setState({ pending: { ...question, answer } });
  });
}
