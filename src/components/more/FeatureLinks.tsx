import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing, type ColorToken } from '../../styles';
import { Card, Column, Grid, IconTile, Text, type IconSource } from '../ui';

interface FeatureLinkProps {
  title: string;
  subtitle?: string;
  icon: IconSource;
  color: ColorToken;
  onPress(): void;
}

function FeatureLink({ title, subtitle, icon, color, onPress }: FeatureLinkProps) {
  return (
    <Card onPress={onPress} style={styles.link}>
      <IconTile icon={icon} color={color} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

export function FeatureLinks() {
  const { navigate } = useAppNavigation();
  return (
    <>
      <Grid columnCount={2}>
        <FeatureLink title="Teams" icon={UsersThreeIcon} color="red" onPress={() => navigate('Teams')} />
        <FeatureLink
          title="Recruiting"
          icon={BinocularsIcon}
          color="coin"
          onPress={() => navigate('Recruiting')}
        />
        <FeatureLink
          title="Live shows"
          icon={BroadcastIcon}
          color="green"
          onPress={() => navigate('Shows')}
        />
        <FeatureLink title="Media" icon={PlayCircleIcon} color="blue" onPress={() => navigate('Media')} />
      </Grid>
      <FeatureLink
        title="Ask Redcrest"
        subtitle="History, rosters and this week's opponent"
        icon={SparkleIcon}
        color="violet"
        onPress={() => navigate('Assistant')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    padding: spacing.md + spacing.xxs,
    paddingRight: spacing.xs,
  },
});
