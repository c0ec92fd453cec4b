import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radii, spacing, useTheme } from '../../styles';
import { Card, Icon, Row, Text } from '../ui';

export function CatchUpButton() {
  const navigation = useAppNavigation();
  const { isDark } = useTheme();
  return (
    <Card raised={isDark} onPress={() => navigation.navigate('CatchUp')} style={styles.button}>
      <Row gap="sm" justify="center">
        <Icon source={SparkleIcon} color="coin" weight="fill" />
        <Text variant="button">Catch me up</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.md, borderRadius: radii.control },
});
