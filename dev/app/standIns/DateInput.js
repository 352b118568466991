const INPUT_STYLE = {
  font: '16px system-ui',
  padding: 12,
  margin: '8px 0',
  border: '1px solid #888',
  borderRadius: 12,
};

/** Stands in for the system date picker with the browser's own date input. */
export function DateInput({ value, minimumDate, maximumDate, onSelect, onDismiss }) {
  return (
    <input
      type="date"
      aria-label="Choose a date"
      autoFocus
      defaultValue={value ?? ''}
      min={minimumDate}
      max={maximumDate}
      style={INPUT_STYLE}
      onChange={({ target }) => target.value && target.validity.valid && onSelect(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
    />
  );
}
