import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { formatDateWithWeekday } from '../../utils/dateFormatting';
import PickerField from './PickerField';

export default function DateField({ value, minimumDate, maximumDate, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    // iOS shows an earlier value as minimumDate, and sends no event when that day is tapped.
    if (value < minimumDate) onChange(minimumDate);
    setIsOpen(!isOpen);
  }

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <PickerField icon="calendar-outline" text={formatDateWithWeekday(value, t)} onPress={togglePicker} {...fieldProps}>
      {isOpen && (
        <DatePicker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
