import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button.component';
import { Icon, type Glyph } from './icon.component';
import { useRevealedError } from './revealing-scroll.component';
import { Text } from './text.component';

const LOOKS = {
  info: { ground: 'bg-link-tint', tone: 'link', icon: Info },
  success: { ground: 'bg-positive-tint', tone: 'positive', icon: CircleCheck },
  warning: { ground: 'bg-warning-tint', tone: 'warning', icon: TriangleAlert },
  error: { ground: 'bg-negative-tint', tone: 'negative', icon: CircleAlert },
} as const;

interface Props {
  tone?: keyof typeof LOOKS;
  icon?: Glyph;
  title?: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'disabled'>;
  className?: string;
  children?: ReactNode;
}

export function Callout({
  tone = 'info',
  icon,
  title,
  message,
  action,
  className = '',
  children,
}: Props) {
  const look = LOOKS[tone];
  const ref = useRevealedError(tone === 'error' && (message ?? title));
  return (
    <View
      ref={ref}
      role={tone === 'error' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded p-3 ${look.ground} ${className}`}
    >
      <Icon icon={icon ?? look.icon} tone={look.tone} />
      <View className="flex-1">
        {!!title && <Text variant="smallStrong">{title}</Text>}
        {!!message && <Text variant="small">{message}</Text>}
        {children}
        {action && <Button compact variant="link" className="-mb-2" {...action} />}
      </View>
    </View>
  );
}
