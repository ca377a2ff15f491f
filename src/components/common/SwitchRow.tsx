import type { JSX } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export const SwitchRow = ({
  value,
  onChange,
  isDisabled,
  ...props
}: SwitchRowProps): JSX.Element => {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={props.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          thumbColor={colors.onHero}
          trackColor={{ false: colors.borderStrong, true: colors.progress }}
        />
      }
    />
  );
};
