export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
}

export const DISCARD_TYPING: Question = {
  title: 'Discard what you typed?',
  message: 'It has not been saved.',
  action: 'Discard',
};

export type Confirm = (question: Question) => Promise<boolean>;
