import type { LucideIcon } from 'lucide-react-native';

/** One choice of a radio group, segmented control or option sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}
