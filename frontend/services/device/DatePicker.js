import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';

const parseDate = (date) => (date ? parseISO(date) : undefined);

/** Takes and returns YYYY-MM-DD strings. iOS draws a calendar inline; Android opens its dialog on mount. */
export function DatePicker({ value, minimumDate, maximumDate, onSelect, onDismiss }) {
  // Android reopens its dialog, losing the selection, whenever a callback prop changes.
  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = { onSelect, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event, date) => callbacksRef.current.onSelect(format(date, 'yyyy-MM-dd')),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss?.(), []);
  const selectedDate = useMemo(() => parseDate(value || minimumDate) ?? new Date(), [value, minimumDate]);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={selectedDate}
      minimumDate={parseDate(minimumDate)}
      maximumDate={parseDate(maximumDate)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
