import type Info from 'lucide-react-native/icons/info';

/** A row of Home's strip. It either opens a screen or has a button of its own. */
export interface AttentionItem {
  key: string;
  icon: typeof Info;
  tone: 'negative' | 'warning' | 'link';
  title: string;
  message?: string;
  onPress?: () => void;
  action?: { label: string; onPress: () => void; busy?: boolean; disabled?: boolean };
}
