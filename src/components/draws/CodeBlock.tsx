import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type JSX } from 'react';
import { Platform, View } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Column, Row, Text, TextButton, type TextProps } from '../common';

const MAX_COLLAPSED_LENGTH = 80;

interface CodeBlockProps {
  label: string;
  text: string;
}

/** Monospaced text that the member can select and copy. */
export const CodeText = (props: Omit<TextProps, 'style'>): JSX.Element => {
  const styles = useStyles();
  return <Text selectable variant="caption" style={styles.code} {...props} />;
};

/** A labelled `CodeText` that starts collapsed when it is long. */
export const CodeBlock = ({ label, text }: CodeBlockProps): JSX.Element => {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_COLLAPSED_LENGTH;
  const toggleLabel = isExpanded ? 'Show less' : 'Show all';
  return (
    <Column gap={6}>
      <Row justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        {isLong && (
          <TextButton
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel}: ${label}`}
            trailingIcon={isExpanded ? ChevronUp : ChevronDown}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      <View style={styles.block}>
        <CodeText>
          {isLong && !isExpanded ? `${text.slice(0, MAX_COLLAPSED_LENGTH)}…` : text}
        </CodeText>
      </View>
    </Column>
  );
};

const useStyles = createStylesHook(colors => ({
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 18 },
  block: { padding: 12, borderRadius: radii.field, backgroundColor: colors.background },
}));
