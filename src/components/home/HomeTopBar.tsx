import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/art/Logo';
import { useProfile } from '../../hooks/profile/useProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { formatCount, formatNumber } from '../../utils/text';
import { UserAvatar } from '../profile/UserAvatar';
import { HeaderPill, Icon, OfflineBadge, Row } from '../ui';

export function HomeTopBar() {
  const navigation = useAppNavigation();
  const { id, handle = '', role, frameId, streakDays } = useProfile();
  return (
    <Row style={styles.bar}>
      <Row fill gap="md">
        <UserAvatar user={{ id, handle, role, frameId }} size={32} />
        <OfflineBadge />
      </Row>
      <View accessible role="heading" aria-label="Redcrest">
        <Logo size={38} />
      </View>
      <Row fill justify="flex-end">
        <HeaderPill
          icon={
            <Icon source={FireIcon} size={17} color={streakDays > 0 ? 'streak' : 'muted'} weight="fill" />
          }
          text={formatNumber(streakDays)}
          label={`Streak: ${formatCount(streakDays, 'day')}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Arcade' })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, paddingHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
