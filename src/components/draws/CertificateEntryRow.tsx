import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type JSX } from 'react';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { Certificate } from '../../types/api';
import { Badge, Column, Row, Text } from '../common';
import { CodeText } from './CodeBlock';

interface CertificateEntryRowProps {
  entry: Certificate['entries'][number];
  isWinning: boolean;
}

export const CertificateEntryRow = memo(
  ({ entry, isWinning }: CertificateEntryRowProps): JSX.Element => {
    const styles = useStyles();
    return (
      <Column
        role="listitem"
        accessible
        gap={2}
        style={[styles.row, isWinning && styles.winningRow]}
      >
        <Row gap={6} isWrapping>
          <Text variant="bodyStrong" style={styles.title}>
            Spot {entry.spotNumber}
          </Text>
          {entry.isOwn && <Badge tone="accent" icon={Star} label="Yours" />}
          {isWinning && <Badge tone="gold" icon={Trophy} label="Winner" />}
        </Row>
        <CodeText color="textSecondary">{entry.purchaseTxnId}</CodeText>
      </Column>
    );
  },
);

const useStyles = createStylesHook(colors => ({
  row: {
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  winningRow: { borderColor: colors.progressHigh },
  title: { flexGrow: 1 },
}));
