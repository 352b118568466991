import { StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { FLAG_SVGS } from '../assets/flags';
import { colors } from '../theme';
import Icon from './Icon';

const astByCountry = new Map();

// A list draws the same few flags many times, so each is parsed once.
function getFlagAst(country) {
  if (!astByCountry.has(country)) astByCountry.set(country, parse(FLAG_SVGS[country]));
  return astByCountry.get(country);
}

/** A decorative flag. Staff can add a country that has no bundled flag; it gets a generic one. */
export default function Flag({ country, width = 30 }) {
  const size = { width, height: (width * 2) / 3 };
  return (
    <View aria-hidden style={[styles.frame, size]}>
      {country in FLAG_SVGS ? (
        <SvgAst ast={getFlagAst(country)} override={size} />
      ) : (
        <Icon name="flag-outline" size={14} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.fill,
  },
});
