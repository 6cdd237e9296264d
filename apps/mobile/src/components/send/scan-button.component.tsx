import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, View } from 'react-native';
import { IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { Sheet } from '@/components/shared/sheet.component';
import { haptics } from '@/platform/haptics';
import { scanner } from '@/platform/scanner';

export function ScanButton({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation('send');
  const [view, setView] = useState<'camera' | 'denied'>();
  const looking = useRef(false);
  if (!scanner) return null;
  const { askPermission, Viewfinder } = scanner;

  async function open() {
    Keyboard.dismiss();
    looking.current = await askPermission();
    setView(looking.current ? 'camera' : 'denied');
  }

  function take(text: string) {
    if (!looking.current) return;
    looking.current = false;
    haptics.success();
    setView(undefined);
    onScan(text);
  }

  return (
    <>
      <IconButton label={t('scan.title')} icon={ScanLine} onPress={open} />
      <Sheet open={!!view} title={t('scan.title')} onClose={() => setView(undefined)}>
        {view === 'camera' ? (
          <View className="aspect-square overflow-hidden rounded bg-chip">
            <Viewfinder onScan={take} />
          </View>
        ) : (
          <Callout
            tone="warning"
            title={t('scan.deniedTitle')}
            message={t('scan.denied')}
            action={{ label: t('scan.openSettings'), onPress: () => void Linking.openSettings() }}
          />
        )}
      </Sheet>
    </>
  );
}
