import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useContainer } from '../../hooks/useContainer';
import type { CameraHandle } from '../../types/services';
import { runWithFallback } from '../../utils/async';
import { Button } from './Button';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StateCard } from './StateCard';

type CameraModalProps = { title: string; onCapture(sourceUri: string): void; onClose(): void };

export function CameraModal({ title, onCapture, onClose }: CameraModalProps) {
  const { CameraView } = useContainer().services;
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'busy' | 'ready' | 'failed'>('busy');

  async function takePhoto() {
    setStatus('busy');
    const sourceUri = await runWithFallback(async () => cameraRef.current?.takePhoto(), undefined);
    if (sourceUri === undefined) setStatus('failed');
    else onCapture(sourceUri);
  }

  const shutter = (
    <Button label="Take photo" icon="camera" size="large" isBusy={status === 'busy'} onPress={takePhoto} />
  );

  return (
    <Modal aria-label="Camera" onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <Screen
        header={<Header title="Camera" subtitle={title} onBack={onClose} />}
        footer={status !== 'failed' && shutter}
      >
        {status === 'failed' ? (
          <ScrollContent isCentered>
            <StateCard
              icon="camera"
              title="The camera is not working"
              message="Choose a photo from the library instead."
            >
              <Button label="Go back" onPress={onClose} />
            </StateCard>
          </ScrollContent>
        ) : (
          <View style={styles.preview}>
            <CameraView
              ref={cameraRef}
              onReady={() => setStatus('ready')}
              onError={() => setStatus('failed')}
            />
          </View>
        )}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: colors.ink },
});
