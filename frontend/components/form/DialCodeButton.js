import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { DIAL_CODES } from '../../utils/phoneNumbers';
import AppText from '../AppText';
import Flag from '../Flag';
import Icon from '../Icon';
import Touchable from '../Touchable';
import OptionSheet from './OptionSheet';

export default function DialCodeButton({ country, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.entries(DIAL_CODES).map(([code, dialCode]) => ({
    value: code,
    title: `${t(`countries.${code}`)} (${dialCode})`,
    leading: <Flag country={code} />,
  }));

  return (
    <>
      <Touchable
        aria-label={`${t('profile.dialCode')}: ${DIAL_CODES[country]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Flag country={country} />
        <AppText variant="input">{DIAL_CODES[country]}</AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('profile.dialCode')}
          options={options}
          value={country}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
