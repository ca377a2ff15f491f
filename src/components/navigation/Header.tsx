import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { JSX, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Column, IconButton, Row, Text } from '../common';

const ICON_BUTTON_WIDTH = 40;
const TEXT_BUTTON_WIDTH = 72;

interface HeaderSurfaceProps {
  titleRow: ReactNode;
  /** Shown below the title row: a search field, steps or a segmented control. */
  children?: ReactNode;
}

interface TabHeaderProps extends Pick<HeaderSurfaceProps, 'children'> {
  title: string;
  trailing?: ReactNode;
}

interface StackHeaderProps extends TabHeaderProps {
  /** Replaces Back with a Close button. */
  onClose?: () => void;
}

export const HeaderSurface = ({ titleRow, children }: HeaderSurfaceProps): JSX.Element => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap={4} style={[styles.surface, { paddingTop: insets.top }]}>
      <Row justify="space-between" style={styles.titleRow}>
        {titleRow}
      </Row>
      {children ? <Column style={styles.content}>{children}</Column> : null}
    </Column>
  );
};

export const TabHeader = ({ title, trailing, children }: TabHeaderProps): JSX.Element => (
  <HeaderSurface
    titleRow={
      <>
        <Text role="heading" variant="title1">
          {title}
        </Text>
        {trailing}
      </>
    }
  >
    {children}
  </HeaderSurface>
);

export const StackHeader = ({
  title,
  trailing,
  onClose,
  children,
}: StackHeaderProps): JSX.Element => {
  const styles = useStyles();
  const navigation = useNavigation();
  // Equal sides centre the title.
  const sideWidth = trailing ? TEXT_BUTTON_WIDTH : ICON_BUTTON_WIDTH;
  const titleRow = (
    <>
      <Row style={[styles.leading, { width: sideWidth }]}>
        {onClose ? (
          <IconButton icon={X} label="Close" onPress={onClose} />
        ) : (
          <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
        )}
      </Row>
      <Text
        role="heading"
        variant="headline"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      <Row justify="flex-end" style={{ minWidth: sideWidth }}>
        {trailing}
      </Row>
    </>
  );
  return <HeaderSurface titleRow={titleRow}>{children}</HeaderSurface>;
};

const useStyles = createStylesHook(colors => ({
  surface: {
    paddingHorizontal: GUTTER,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { minHeight: 48 },
  content: { paddingBottom: 8 },
  // Shrinks before the title does, so that a long title moves off centre before it is truncated.
  leading: { minWidth: ICON_BUTTON_WIDTH, flexShrink: 10_000 },
}));
