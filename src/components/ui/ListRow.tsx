import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorToken } from '../../styles';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  /** Pass 1 for a handle, which then shrinks to fit instead of breaking in the middle. */
  titleLineCount?: number;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Replaces the chevron. VoiceOver cannot reach a control here when the row itself has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column fill>
        <Text
          variant={subtitle ? 'bodyStrong' : 'body'}
          color={titleColor}
          numberOfLines={titleLineCount}
          adjustsFontSizeToFit={titleLineCount === 1}
          minimumFontScale={0.75}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon source={CaretRightIcon} size={16} color="muted" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.sm + spacing.xxs },
});
