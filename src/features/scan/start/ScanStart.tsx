import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/useServices';
import { BusyCard } from '../../../ui/BusyCard';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { MenuDrawing } from './MenuDrawing';
import { useScanStart } from './useScanStart';

export function ScanStart(): ReactElement {
  const colors = useColors();
  const { systemSettings } = useServices();
  const { status, startScan } = useScanStart();
  const isDenied = status.kind === 'denied';
  return (
    <>
      {'error' in status ? (
        <Notice tone="error" {...status.error}>
          {isDenied && (
            <Button label="Open Settings" size="small" onPress={systemSettings.openAppSettings} />
          )}
        </Notice>
      ) : (
        <MenuDrawing />
      )}
      {status.kind === 'reading' ? (
        <BusyCard message="Reading the menu…" />
      ) : (
        <View style={styles.buttons}>
          <Button
            label="Take photo"
            variant={isDenied ? 'secondary' : 'primary'}
            icon={Camera}
            onPress={() => void startScan('camera')}
          />
          <Button
            label="Choose from library"
            variant="secondary"
            icon={Images}
            onPress={() => void startScan('library')}
          />
        </View>
      )}
      <View style={[layout.row, layout.center]}>
        <ShieldCheck color={colors.textSecondary} size={16} />
        <Text variant="caption" color="textSecondary" style={layout.shrink}>
          The photo never leaves this iPhone.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
});
