import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../context/ServicesContext';
import { colors, radii, spacing } from '../../theme';
import { parseLicenceDisc } from '../../utils/licenceDisc';
import AppText from '../AppText';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import ScreenHeader from '../ScreenHeader';
import StateView from '../StateView';

function Viewfinder({ isTorchOn, onVehicleScanned, onPermissionDenied }) {
  const { t } = useTranslation();
  const { BarcodeScanner } = useServices();
  const [errorCode, setErrorCode] = useState(null);

  function handleScan(scannedText) {
    const result = parseLicenceDisc(scannedText);
    if (result.vehicle) onVehicleScanned(result.vehicle);
    else setErrorCode(result.errorCode);
  }

  return (
    <View style={styles.viewfinder}>
      <View style={styles.camera}>
        <BarcodeScanner
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onPermissionDenied={onPermissionDenied}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.guideFrame} />
      </View>
      {errorCode ? (
        <ErrorNotice message={t(`scanner.errors.${errorCode}`)} />
      ) : (
        <AppText color={colors.onInverse} align="center">
          {t('scanner.hint')}
        </AppText>
      )}
    </View>
  );
}

export default function LicenceDiscScanner({ onVehicleScanned, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
      variant={isTorchOn ? 'neutral' : 'dark'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Modal
      aria-label={t('scanner.title')}
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {!isDenied && <StatusBar style="light" />}
      <View
        style={[styles.page, isDenied && styles.deniedPage, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScreenHeader
          title={t('scanner.title')}
          isDark={!isDenied}
          action={!isDenied && torchButton}
          onClose={onClose}
        />
        {isDenied ? (
          <ScrollView contentContainerStyle={styles.deniedContent}>
            <StateView icon="camera-outline" title={t('scanner.deniedTitle')} message={t('scanner.deniedMessage')}>
              <Button title={t('common.openSettings')} variant="secondary" onPress={() => Linking.openSettings()} />
            </StateView>
          </ScrollView>
        ) : (
          <Viewfinder
            isTorchOn={isTorchOn}
            onVehicleScanned={onVehicleScanned}
            onPermissionDenied={() => setIsDenied(true)}
          />
        )}
        <Button
          title={t('scanner.typeInstead')}
          variant={isDenied ? 'primary' : 'light'}
          onPress={onClose}
          style={styles.footerButton}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.inverse },
  deniedPage: { backgroundColor: colors.page },
  deniedContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  viewfinder: { flex: 1, gap: spacing.card, paddingHorizontal: spacing.gutter },
  camera: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.permit,
    backgroundColor: colors.inverseRaised,
  },
  guideFrame: {
    height: 120,
    marginHorizontal: spacing.gutter,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  footerButton: { marginHorizontal: spacing.gutter, marginVertical: spacing.medium },
});
