import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.component';

const DOTS = {
  done: 'bg-accent',
  plain: 'bg-ink',
  positive: 'bg-positive',
  waiting: 'bg-warning',
  failed: 'bg-negative',
  upcoming: 'border-2 border-outline bg-ground',
};

export type DotState = keyof typeof DOTS;

interface RailProps {
  state?: DotState;
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}

/** One entry beside its dot on the rail. The dot lines up with text that has `py-3` above it. */
export function RailItem({ state = 'done', first, last, children }: RailProps) {
  return (
    <View className="flex-row gap-3">
      <View className="w-2.5 items-center">
        <View className={`h-[18px] w-px ${first ? '' : 'bg-outline'}`} />
        <View className={`h-2.5 w-2.5 rounded-full ${DOTS[state]}`} />
        <View className={`w-px flex-1 ${last ? '' : 'bg-outline'}`} />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}

export interface Step {
  title: string;
  detail?: string;
  state?: DotState;
}

export function Timeline({ steps }: { steps: readonly Step[] }) {
  return (
    <View>
      {steps.map(({ title, detail, state }, index) => (
        <RailItem key={index} state={state} first={index === 0} last={index === steps.length - 1}>
          <View className="py-3">
            <Text variant="strong" tone={state === 'upcoming' ? 'muted' : 'ink'}>
              {title}
            </Text>
            {!!detail && (
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            )}
          </View>
        </RailItem>
      ))}
    </View>
  );
}
