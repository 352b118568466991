import { StyleSheet, View } from 'react-native';

import { tones } from '../theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'plain', size = 44 }) {
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32, backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
