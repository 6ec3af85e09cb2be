import type { ReactElement } from 'react';

import { Question, type QuestionProps } from './Question';
import { Sheet } from './Sheet';

interface Props extends QuestionProps {
  visible: boolean;
  title: string;
}

/** Asks before an action. */
export function AskSheet({ visible, title, ...question }: Props): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={question.onClose}>
      <Question {...question} />
    </Sheet>
  );
}
