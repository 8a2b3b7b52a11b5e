import { useState, type ReactElement } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import { TextField } from '../TextField';
import { Dialog } from './Dialog';
import { useOverlay } from './useOverlay';

interface InputDialogProps<Value> {
  title: string;
  fieldLabel: string;
  initialText: string;
  keyboardType?: KeyboardTypeOptions;
  /** Returns null for invalid text, which keeps the dialog open and shows `invalidMessage`. */
  parseText: (text: string) => Value | null;
  invalidMessage: string;
  onSave: (value: Value) => void;
  onClosed: () => void;
}

export function InputDialog<Value>({
  title,
  fieldLabel,
  initialText,
  keyboardType,
  parseText,
  invalidMessage,
  onSave,
  onClosed,
}: InputDialogProps<Value>): ReactElement {
  const overlay = useOverlay(onClosed);
  const [text, setText] = useState(initialText);
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function submitText(): void {
    const value = parseText(text);
    if (value === null) {
      setRejectedText(text);
    } else {
      onSave(value);
      overlay.closeOverlay();
    }
  }

  return (
    <Dialog
      overlay={overlay}
      title={title}
      hasUnsavedInput={text !== initialText}
      action={{ label: 'Save', onPress: submitText }}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={fieldLabel}
        value={text}
        errorMessage={text === rejectedText ? invalidMessage : undefined}
        keyboardType={keyboardType}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
