import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../theme';

export default function Spinner({ label, color = colors.text, style }) {
  const { t } = useTranslation();
  return <ActivityIndicator accessible accessibilityLabel={label ?? t('common.loading')} color={color} style={style} />;
}
