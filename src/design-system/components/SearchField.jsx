import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, label = 'Search', placeholder, ...props }) {
  return (
    <TextField
      role="searchbox"
      aria-label={label}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder ?? label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      trailing={
        value ? (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="textTertiary"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
