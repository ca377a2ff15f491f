import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { Column, IconCircle, Row, Text } from '../common';

interface CardHeadingProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
}

export const CardHeading = ({ icon, title, subtitle }: CardHeadingProps): JSX.Element => (
  <Row gap={12}>
    <IconCircle icon={icon} />
    <Column gap={2} isFlexible>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Column>
  </Row>
);
