import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, radii, sizes } from '../../theme';
import AppText from '../AppText';
import OptionSheet from '../form/OptionSheet';
import Touchable from '../Touchable';

const OFFICIAL_LANGUAGES = ['en', 'pt', 'fr'];

export default function LanguageButton({ language, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = OFFICIAL_LANGUAGES.map((code) => ({ value: code, title: t('languageName', { lng: code }) }));

  return (
    <>
      <Touchable
        aria-label={`${t('permitActions.language')}: ${t('languageName', { lng: language })}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="captionStrong" color={colors.onInverse} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {language.toUpperCase()}
        </AppText>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('permitActions.language')}
          options={options}
          value={language}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseRaised,
  },
});
