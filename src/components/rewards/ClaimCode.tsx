import { StyleSheet } from 'react-native';
import type { TextVariant } from '../../styles';
import { Column, Text } from '../ui';

/** VoiceOver spells the code out. */
export function ClaimCode({ code, variant }: { code: string; variant: TextVariant }) {
  return (
    <Column accessible aria-label={`Claim code ${Array.from(code.replace('-', '')).join(' ')}`}>
      <Text variant="overline" color="muted" align="center">
        Claim code
      </Text>
      <Text
        variant={variant}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        selectable
        style={styles.code}
      >
        {code}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
