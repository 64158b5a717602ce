import { TextField } from '../ui/text-field';

export function FindField({ onChange, ...field }) {
  return (
    <TextField
      icon="search"
      onChangeText={onChange}
      onClear={() => onChange('')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...field}
    />
  );
}
