import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/state/session.state';
import { Callout } from './callout.component';
import { Sheet } from './sheet.component';
import { Text } from './text.component';

/** The FCA's prescribed warning, for UK customers. It belongs at the top of a screen. */
export function RiskWarning({ kind }: { kind: 'crypto' | 'peer-to-peer' }) {
  const { t } = useTranslation('trade');
  const { country } = useUser();
  const [reading, setReading] = useState(false);
  if (country !== 'GB') return null;

  return (
    <>
      <Callout
        tone="warning"
        className="mb-4 border border-warning"
        title={t(`risk.${kind}.warning`)}
        action={{ label: t('risk.learnMore'), onPress: () => setReading(true) }}
      />
      <Sheet open={reading} title={t('risk.title')} onClose={() => setReading(false)}>
        {t(`risk.${kind}.points`, { returnObjects: true }).map(({ title, body }) => (
          <View key={title} className="gap-1 py-3">
            <Text variant="strong">{title}</Text>
            <Text variant="small">{body}</Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
