import { View } from 'react-native';
import { Button, type ButtonProps } from './button.component';
import { Icon, type Glyph } from './icon.component';
import { Text } from './text.component';

interface Props {
  icon?: Glyph;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: Props) {
  return (
    <View className="items-center gap-2 px-4 py-10">
      {icon && (
        <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-chip">
          <Icon icon={icon} size={24} />
        </View>
      )}
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && (
        <View className="pt-2">
          <Button compact variant="secondary" {...action} />
        </View>
      )}
    </View>
  );
}
