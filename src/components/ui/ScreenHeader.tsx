import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { OfflineBadge } from './Offline';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** `tab` has a large title, `detail` a back button, and `cover` a close button. */
  kind?: 'tab' | 'detail' | 'cover';
  title?: string;
  /** Follows the title of a `detail` or `cover` screen. */
  titleAccessory?: ReactNode;
  headerRight?: ReactNode;
}

const BACK_BUTTON_WIDTH = sizes.touchTarget - spacing.md;

/** Centers `children` on the screen as far as the sides allow, and never lets them overlap a side. */
function CenteredBar({ left, right, children }: { left: ReactNode; right: ReactNode; children: ReactNode }) {
  const [leftWidth, setLeftWidth] = useState(BACK_BUTTON_WIDTH);
  const [rightWidth, setRightWidth] = useState(0);
  return (
    <Row gap="sm" style={styles.header}>
      <Row onLayout={event => setLeftWidth(event.nativeEvent.layout.width)}>{left}</Row>
      <Row fill justify="center">
        <Row fill style={{ maxWidth: Math.max(0, rightWidth - leftWidth) }} />
        {children}
        <Row fill style={{ maxWidth: Math.max(0, leftWidth - rightWidth) }} />
      </Row>
      <Row onLayout={event => setRightWidth(event.nativeEvent.layout.width)}>{right}</Row>
    </Row>
  );
}

/** Wraps the `IconButton`s of `headerRight`, and aligns the last glyph with the gutter. */
export function HeaderIcons({ children }: { children: ReactNode }) {
  return <Row style={styles.icons}>{children}</Row>;
}

export function ScreenHeader({ kind = 'detail', title, titleAccessory, headerRight }: ScreenHeaderProps) {
  const navigation = useNavigation();
  if (kind === 'tab') {
    return (
      <Row gap="sm" style={styles.header}>
        <Text
          variant="display"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.largeTitle}
        >
          {title}
        </Text>
        <OfflineBadge />
        {headerRight}
      </Row>
    );
  }
  const isCover = kind === 'cover';
  return (
    <CenteredBar
      left={
        <>
          <Row style={styles.backButton}>
            <IconButton
              icon={isCover ? XIcon : CaretLeftIcon}
              label={isCover ? 'Close' : 'Back'}
              onPress={navigation.goBack}
            />
          </Row>
          {headerRight ? <OfflineBadge /> : null}
        </>
      }
      right={headerRight || <OfflineBadge />}
    >
      {title ? (
        <Text
          variant="headline"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      {titleAccessory}
    </CenteredBar>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingHorizontal: spacing.gutter, marginBottom: spacing.xs },
  largeTitle: { flex: 1 },
  title: { flexShrink: 1 },
  icons: { marginRight: -spacing.md },
  backButton: { marginLeft: -spacing.md },
});
