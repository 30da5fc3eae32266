import { attempt, describeFailure } from '@stagecue/models';
import { Button, Field, Words } from '@stagecue/ui';
import { useState } from 'react';
import { openSheet } from '@/stores/sheets';
import { Sheet } from './sheet';
import { useOnceAtATime } from './use-once-at-a-time';

interface Prompt {
  title: string;
  subject?: string;
  label: string;
  hint?: string;
  initial?: string;
  numeric?: boolean;
  confirm: string;
  /** A failure shows beside the field, which keeps what was typed. */
  submit(text: string): Promise<unknown>;
}

function PromptSheet({ close, ...prompt }: Prompt & { close(): void }) {
  const [text, setText] = useState(prompt.initial ?? '');
  const [error, setError] = useState<string>();
  const submit = useOnceAtATime(async () => {
    const [failure] = await attempt(() => prompt.submit(text));
    if (failure) setError(describeFailure(failure));
    else close();
  });
  return (
    <Sheet
      title={prompt.title}
      subject={prompt.subject}
      closesFromOutside={text === (prompt.initial ?? '')}
      footer={<Button name={prompt.confirm} tone="main" onPress={submit} />}
      onClose={close}
    >
      <Field
        label={prompt.label}
        value={text}
        error={error}
        inputMode={prompt.numeric ? 'numeric' : 'text'}
        autoFocus
        selectTextOnFocus
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      {prompt.hint !== undefined && (
        <Words tone="muted" size="xs">
          {prompt.hint}
        </Words>
      )}
    </Sheet>
  );
}

/** A sheet with one field. */
export function openPrompt(prompt: Prompt) {
  openSheet((close) => <PromptSheet {...prompt} close={close} />);
}
