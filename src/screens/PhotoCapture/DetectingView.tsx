import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScanLine } from './ScanLine';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PhotoFrame } from '../../components/camera/PhotoFrame';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';

const PLACEHOLDER_ASPECT_RATIO = 3 / 4;

interface Props {
  photoUri: string;
  onCancel: () => void;
}

export function DetectingView({ photoUri, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  const title = t('photoCapture.detecting.title');
  useAnnouncement(title);

  const footer = (
    <>
      <Card style={styles.status}>
        <View style={styles.fill}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('photoCapture.detecting.message')}
          </AppText>
        </View>
        <Spinner />
      </Card>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <Screen scheme="dark" footer={footer}>
      <ScreenHeader dismissal="close" title={t('photoCapture.title')} />
      <PhotoFrame aspectRatio={aspectRatio}>
        <Image
          accessible
          accessibilityLabel={t('photoCapture.photoLabel')}
          source={photoUri}
          cachePolicy="none"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={styles.fill}
        />
        <ScanLine />
      </PhotoFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
