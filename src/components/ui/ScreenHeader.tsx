import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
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

export function ScreenHeader({ kind = 'detail', title, titleAccessory, headerRight }: ScreenHeaderProps) {
  const navigation = useNavigation();
  if (kind === 'tab') {
    return (
      <Row gap="sm" style={styles.header}>
        <Text variant="display" role="heading" numberOfLines={1} style={styles.largeTitle}>
          {title}
        </Text>
        <OfflineBadge />
        {headerRight}
      </Row>
    );
  }
  const isCover = kind === 'cover';
  return (
    <Row style={styles.header}>
      <Row fill>
        <Row style={styles.backButton}>
          <IconButton
            icon={isCover ? XIcon : CaretLeftIcon}
            label={isCover ? 'Close' : 'Back'}
            onPress={navigation.goBack}
          />
        </Row>
        {headerRight ? <OfflineBadge /> : null}
      </Row>
      {title ? (
        <Text
          variant="headline"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      {titleAccessory}
      <Row fill justify="flex-end">
        {headerRight || <OfflineBadge />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingHorizontal: spacing.gutter, marginBottom: spacing.xs },
  largeTitle: { flex: 1 },
  title: { maxWidth: '50%' },
  backButton: { marginLeft: -spacing.md },
});
