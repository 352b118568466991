import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { colors, radii } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import WriteButton from '../WriteButton';

const TIP_ICONS = { light: 'sunny-outline', corners: 'scan-outline', focus: 'hand-left-outline' };
const PREVIEW_HEIGHT_FRACTION = 0.42;

/** Shows tips, opens the camera, then previews the photo with Retake. The sheet stays open under the camera. */
export default function PhotoCaptureSheet({ kind, initialPhoto, capturePhoto, onAccept, onClose }) {
  const { t } = useTranslation();
  const { filePickers } = useServices();
  const { height } = useWindowDimensions();
  const [photo, setPhoto] = useState(initialPhoto);
  const [isCapturing, setIsCapturing] = useState(false);
  const [error, setError] = useState(null);

  async function openCamera() {
    setIsCapturing(true);
    setError(null);
    try {
      const newPhoto = await capturePhoto(kind);
      if (!newPhoto) return;
      if (photo) filePickers.deleteFile(photo);
      // When camera access is refused the file picker opens instead, and a PDF from it has no preview.
      if (newPhoto.mime === 'application/pdf') onAccept(newPhoto);
      else setPhoto(newPhoto);
    } catch (captureError) {
      setError(captureError);
    } finally {
      setIsCapturing(false);
    }
  }

  function discardPhoto() {
    if (photo) filePickers.deleteFile(photo);
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      {photo ? (
        <>
          <WriteButton title={t('camera.usePhoto')} onPress={() => onAccept(photo)} />
          <Button title={t('camera.retake')} variant="secondary" isLoading={isCapturing} onPress={openCamera} />
        </>
      ) : (
        <>
          <Button title={t('camera.open')} icon="camera-outline" isLoading={isCapturing} onPress={openCamera} />
          <Button title={t('common.cancel')} variant="secondary" onPress={discardPhoto} />
        </>
      )}
    </>
  );

  return (
    <Sheet title={t(`documentKinds.${kind}.name`)} footer={footer} onClose={discardPhoto}>
      {photo ? (
        <>
          <AppText color={colors.textMuted}>{t('camera.checkPhoto')}</AppText>
          <Image
            source={{ uri: photo.uri }}
            accessible
            accessibilityLabel={t('camera.preview')}
            cachePolicy="none"
            contentFit="contain"
            style={[styles.preview, { height: height * PREVIEW_HEIGHT_FRACTION }]}
          />
        </>
      ) : (
        <View>
          {Object.entries(TIP_ICONS).map(([tip, icon]) => (
            <ListRow
              key={tip}
              leading={<IconTile icon={icon} />}
              title={t(`camera.tips.${tip}.title`)}
              subtitle={t(`camera.tips.${tip}.hint`)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.control, backgroundColor: colors.fill },
});
