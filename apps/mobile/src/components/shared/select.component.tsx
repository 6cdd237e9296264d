import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './icon.component';
import { ListRow, type ListRowProps } from './list-row.component';
import { Sheet } from './sheet.component';
import { Text } from './text.component';

interface Option<T> extends Pick<ListRowProps, 'subtitle' | 'leading' | 'trailing'> {
  value: T;
  label: string;
}

export interface SelectProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  placeholder?: string;
  disabled?: boolean;
  /** Draws something else to open the list with, such as a chip or a row. */
  trigger?: (open: () => void) => ReactNode;
}

/** A field whose choices open in a sheet. */
export function Select<T>({
  label,
  options,
  value,
  onChange,
  placeholder,
  disabled,
  trigger,
}: SelectProps<T>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? label;

  return (
    <>
      {trigger?.(() => setOpen(true)) ?? (
        <View className="gap-2">
          <Text variant="label">{label}</Text>
          <Pressable
            role="button"
            aria-label={`${label}: ${shown}`}
            disabled={disabled}
            onPress={() => setOpen(true)}
            className="min-h-[52px] flex-row items-center gap-3 rounded bg-chip px-3 py-2 active:opacity-70"
          >
            {chosen?.leading}
            <View className="flex-1">
              <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'ink' : 'muted'}>
                {shown}
              </Text>
              {!!chosen?.subtitle && (
                <Text variant="small" tone="muted">
                  {chosen.subtitle}
                </Text>
              )}
            </View>
            <Icon icon={ChevronDown} tone="muted" />
          </Pressable>
        </View>
      )}
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {options.map(({ value: choice, label: title, ...row }) => (
            <ListRow
              {...row}
              key={String(choice)}
              title={title}
              selected={choice === value}
              onPress={() => {
                setOpen(false);
                onChange(choice);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
