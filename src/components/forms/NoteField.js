import { MAX_NOTE_LENGTH } from '../../features/completions/completionSchema';
import { TextField } from './TextField';

export function NoteField({ control }) {
  return (
    <TextField
      control={control}
      name="note"
      label="Note"
      placeholder="How did it go? (optional)"
      characterLimit={MAX_NOTE_LENGTH}
      multiline
    />
  );
}
