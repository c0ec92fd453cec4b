import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/profile/useProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/text';
import { UserBadge } from '../profile/UserLabel';
import { Avatar, Card, Column, Icon, Row, Text } from '../ui';

export function OwnProfileCard() {
  const navigation = useAppNavigation();
  const profile = useProfile();
  return (
    <Card onPress={() => navigation.navigate('UserProfile', { userId: profile.id })}>
      <Row gap="md">
        <Avatar name={profile.handle} frameId={profile.frameId} size={54} />
        <Column fill gap="xxs">
          <Text variant="subtitle" numberOfLines={1}>
            {profile.handle}
          </Text>
          <Row wrap style={styles.details}>
            <UserBadge user={profile} />
            <Text
              variant="caption"
              color="muted"
            >{`${formatCount(profile.coins, 'coin')} · ${profile.streakDays} day streak`}</Text>
          </Row>
        </Column>
        <Icon source={CaretRightIcon} size={16} color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.sm, rowGap: spacing.xxs },
});
