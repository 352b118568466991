import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import BareTextInput from './BareTextInput';
import { controlStyles } from './Field';

export default function SearchField({ placeholder, value, onChangeText, autoFocus }) {
  const { t } = useTranslation();
  return (
    <View style={[controlStyles.box, styles.box]}>
      <Icon name="search-outline" color={colors.textMuted} />
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton icon="close-circle" variant="plain" label={t('search.clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingLeft: 14, paddingRight: spacing.tight, borderWidth: 1 },
});
