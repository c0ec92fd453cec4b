import { AppleLogoIcon } from 'phosphor-react-native/src/icons/AppleLogo';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/art/Logo';
import { Stadium } from '../../assets/art/Stadium';
import { LegalLink } from '../../components/auth/LegalLink';
import { Button, Column, Gradient, OfflineNotice, Screen, Text } from '../../components/ui';
import { useSignInWithApple } from '../../hooks/auth/useSession';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { ScreenProps } from '../../navigation/types';
import { applyOpacity, useTheme } from '../../styles';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const signInWithApple = useSignInWithApple();

  return (
    <Screen
      header={<View />}
      backdrop={
        <View style={[styles.art, isCompact && styles.compactArt]}>
          <Stadium />
          <Gradient
            colors={[applyOpacity(colors.background, 0), colors.background]}
            locations={[0.62, 0.96]}
          />
        </View>
      }
      footer={
        <>
          <OfflineNotice action="sign in" />
          <Button
            label="Sign in with Apple"
            icon={AppleLogoIcon}
            iconWeight="fill"
            requiresNetwork
            busy={signInWithApple.isPending}
            onPress={signInWithApple.mutate}
          />
          <Button
            label="Continue with email"
            icon={EnvelopeSimpleIcon}
            iconWeight="fill"
            variant="secondary"
            onPress={() => navigation.navigate('Email')}
          />
          <Text variant="caption" color="muted" align="center">
            By continuing you accept the <LegalLink documentId="terms" /> and{' '}
            <LegalLink documentId="privacy" />.
          </Text>
        </>
      }
    >
      <Column fill align="center" justify="flex-end">
        <Logo size={92} />
        <Text variant="hero" role="heading">
          Redcrest
        </Text>
        <Text variant="reading" align="center">
          Every game, every scoop and{'\n'}every Cardinals fan in one place.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  art: { position: 'absolute', top: 0, left: 0, right: 0, height: '63%' },
  compactArt: { height: '54%' },
});
