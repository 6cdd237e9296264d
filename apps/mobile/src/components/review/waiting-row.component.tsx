import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { FittedText } from '@/components/shared/fitted-text.component';
import { Text } from '@/components/shared/text.component';
import { guardPress } from '@/state/double-tap.state';

interface Props {
  name: string;
  detail: string;
  figure?: string;
  badges: ReactNode;
  /** Marks the row whose case is open beside the queue. */
  isOpen?: boolean;
  onPress: () => void;
}

/** A customer who waits for a reviewer. */
export function WaitingRow({ name, detail, figure, badges, isOpen, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-current={isOpen}
      onPress={guardPress(onPress)}
      className="flex-row gap-3 border-b border-rule py-3 active:opacity-60"
    >
      {isOpen && <View className="absolute -left-3 bottom-3 top-3 w-1 rounded bg-accent" />}
      <Avatar name={name} />
      <View className="flex-1 gap-1">
        <View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <FittedText variant="strong" beside={52} className="shrink">
              {name}
            </FittedText>
            {!!figure && (
              <Text variant="strong" tabular className="shrink">
                {figure}
              </Text>
            )}
          </View>
          <FittedText variant="small" tone="muted" beside={52} numberOfLines={2}>
            {detail}
          </FittedText>
        </View>
        {badges}
      </View>
    </Pressable>
  );
}
