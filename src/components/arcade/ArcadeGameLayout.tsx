import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ArcadeGameKind } from '../../api/schema';
import type { PlaySession } from '../../hooks/arcade/usePlayMove';
import { useHasPassed } from '../../hooks/useClock';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles';
import { StreakBonusSheet } from '../streak/StreakBonusSheet';
import {
  Button,
  Icon,
  Notice,
  OfflineNotice,
  Screen,
  SheetPresence,
  Touchable,
  type ScreenProps,
} from '../ui';
import { arcadeGames } from './arcadeGames';
import { CoinBalance } from './CoinBalance';
import { HowToPlaySheet } from './HowToPlaySheet';

interface ArcadeGameLayoutProps extends Pick<
  ScreenProps,
  'children' | 'footer' | 'scrolls' | 'scrollRef' | 'onRefresh'
> {
  kind: ArcadeGameKind;
  session?: PlaySession;
  /** For a daily game. After `locksAt`, the footer offers the new day's game. */
  day?: { locksAt: string; loadNewGame(): unknown };
  /** Holds back the streak celebration, for example while a timer runs. */
  defersCelebration?: boolean;
  /** Added to the "How to play" sheet. */
  helpContent?: ReactNode;
}

/** The `Screen` of every arcade game: its tint, the balance, "How to play" and the streak celebration. */
export function ArcadeGameLayout({
  kind,
  session,
  day,
  defersCelebration,
  helpContent,
  footer,
  ...screenProps
}: ArcadeGameLayoutProps) {
  const { title, color } = arcadeGames[kind];
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const isDayOver = useHasPassed(day?.locksAt) || session?.wasRefusedAsLocked;
  const isOnline = useIsOnline();
  const actions =
    day && isDayOver ? (
      <>
        <Notice icon={MoonStarsIcon}>It's past midnight, so this game has closed. A new one is ready.</Notice>
        <Button label="Play today's game" requiresNetwork onPress={day.loadNewGame} />
      </>
    ) : (
      footer
    );

  return (
    <>
      <Screen
        title={title}
        tint={color}
        titleAccessory={
          <Touchable
            aria-label="How to play"
            hitSlop={spacing.md}
            onPress={() => setIsHelpOpen(true)}
            style={styles.helpButton}
          >
            <Icon source={QuestionIcon} size={18} color="muted" weight="bold" />
          </Touchable>
        }
        headerRight={<CoinBalance />}
        footer={
          (actions || !isOnline) && (
            <>
              <OfflineNotice action="play" />
              {actions}
            </>
          )
        }
        {...screenProps}
      />
      <SheetPresence>
        {isHelpOpen && (
          <HowToPlaySheet kind={kind} onClose={() => setIsHelpOpen(false)}>
            {helpContent}
          </HowToPlaySheet>
        )}
      </SheetPresence>
      <SheetPresence>
        {session?.bonusReceipt && !isHelpOpen && !defersCelebration && (
          <StreakBonusSheet gameTitle={title} receipt={session.bonusReceipt} onClose={session.dismissBonus} />
        )}
      </SheetPresence>
    </>
  );
}

const styles = StyleSheet.create({
  helpButton: { padding: spacing.xs },
});
