import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../config/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown instead of an icon. */
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): JSX.Element => {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <Column gap={2} isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textSecondary" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

/** A card of rows with dividers between them. */
export const ListGroup = ({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): JSX.Element => (
  <Column gap={8}>
    {title !== undefined && (
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
    )}
    <Card gap={0} style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  </Column>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 60, paddingVertical: 10 },
  group: { paddingHorizontal: 14, paddingVertical: 0 },
  title: { marginTop: 4 },
});
