import { View } from 'react-native';

import Icon from '../Icon';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

/** One choice among `options` ({value, title, subtitle?, leading?}). Choosing closes the sheet. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              leading={option.leading}
              title={option.title}
              subtitle={option.subtitle}
              trailing={option.value === value && <Icon name="checkmark-circle" size={24} />}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
