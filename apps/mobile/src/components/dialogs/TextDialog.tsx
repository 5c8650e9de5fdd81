import { type ReactElement, useState } from 'react';

import { Dialog } from './Dialog';
import type { TextQuestion } from '../../stores/dialogStore';
import { AppText } from '../AppText';
import { TextField } from '../TextField';

interface TextDialogProps {
  readonly visible: boolean;
  readonly question: TextQuestion;
  onAnswer(text: string): void;
}

export function TextDialog({ visible, question, onAnswer }: TextDialogProps): ReactElement {
  const { title, label, initial = '', placeholder, verb, problem, keyboard } = question;
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);

  const submit = (): void => {
    const found = problem?.(text) ?? null;
    setError(found);
    if (found === null) onAnswer(text);
  };
  const edit = (typed: string): void => {
    setText(typed);
    if (error !== null) setError(problem?.(typed) ?? null);
  };

  return (
    <Dialog visible={visible} title={title} verb={verb} hasField onConfirm={submit}>
      <AppText aria-hidden variant="label" tone="softInk">
        {label}
      </AppText>
      <TextField
        label={label}
        defaultValue={initial}
        placeholder={placeholder}
        error={error}
        keyboardType={keyboard}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={edit}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
