import { useState } from 'react';
import { Button, StyleSheet, TextInput, View } from 'react-native';

/** Stands in for the camera: the barcode's text is pasted in. */
export function PastedBarcodeScanner({ onScan, onPermissionDenied, style }) {
  const [barcodeText, setBarcodeText] = useState('');

  return (
    <View style={[StyleSheet.absoluteFill, styles.container, style]}>
      <TextInput
        aria-label="Barcode text"
        placeholder="Paste the barcode text"
        placeholderTextColor="#595959"
        style={styles.input}
        value={barcodeText}
        onChangeText={setBarcodeText}
        onSubmitEditing={() => onScan(barcodeText)}
      />
      <View style={styles.buttons}>
        <Button title="Scan text" color="#3F3F46" onPress={() => onScan(barcodeText)} />
        <Button title="Refuse camera" color="#3F3F46" onPress={() => onPermissionDenied()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 8, backgroundColor: '#18181B' },
  input: { width: 220, padding: 12, borderRadius: 8, backgroundColor: '#FFFFFF', color: '#000000' },
  buttons: { flexDirection: 'row', gap: 8 },
});
