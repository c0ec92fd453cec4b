import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { FootballIcon } from 'phosphor-react-native/src/icons/Football';
import { GameControllerIcon } from 'phosphor-react-native/src/icons/GameController';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ShootingStarIcon } from 'phosphor-react-native/src/icons/ShootingStar';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { StyleSheet } from 'react-native';
import type { ModeratorAction } from '../../api/schema';
import { spacing, type ColorToken } from '../../styles';
import { getDisplayName } from '../profile/UserLabel';
import { Age, Column, IconTile, Row, Text, type IconSource } from '../ui';

interface ActionDescription {
  /** Follows the moderator's handle. `{user}` stands for the handle of the affected user. */
  phrase: string;
  icon: IconSource;
  color: ColorToken;
}

const approval = { icon: CheckCircleIcon, color: 'success' } as const;
const rejection = { icon: XCircleIcon, color: 'danger' } as const;
const removal = { icon: TrashIcon, color: 'danger' } as const;
const term = { icon: ProhibitIcon, color: 'orange' } as const;
const reward = { icon: GiftIcon, color: 'coin' } as const;
const show = { icon: BroadcastIcon, color: 'blue' } as const;
const arcade = { icon: GameControllerIcon, color: 'violet' } as const;
const prediction = { icon: ShootingStarIcon, color: 'pink' } as const;
const score = { icon: FootballIcon, color: 'orange' } as const;

const descriptions: Record<string, ActionDescription> = {
  dismissReports: { ...approval, phrase: "dismissed the reports on {user}'s post" },
  removeThread: { ...removal, phrase: "removed {user}'s thread" },
  removeListing: { ...removal, phrase: "removed {user}'s listing" },
  removeReply: { ...removal, phrase: "removed {user}'s reply" },
  removeChatMessage: { ...removal, phrase: "removed {user}'s chat message" },
  removeFanPhoto: { ...removal, phrase: "removed {user}'s photo" },
  muteUser: { icon: SpeakerSlashIcon, color: 'warning', phrase: 'muted {user}' },
  unmuteUser: { icon: SpeakerHighIcon, color: 'success', phrase: 'unmuted {user}' },
  addBlockedTerm: { ...term, phrase: 'blocked a term' },
  removeBlockedTerm: { ...term, phrase: 'allowed a term again' },
  approveListing: { ...approval, phrase: "approved {user}'s listing" },
  rejectListing: { ...rejection, phrase: "rejected {user}'s listing" },
  approveRedemption: { ...approval, phrase: "approved {user}'s reward request" },
  rejectRedemption: { ...rejection, phrase: "rejected {user}'s reward request" },
  fulfillRedemption: { ...reward, phrase: "handed over {user}'s reward" },
  createReward: { ...reward, phrase: 'added a reward' },
  updateReward: { ...reward, phrase: 'edited a reward' },
  retireReward: { ...reward, phrase: 'retired a reward' },
  restoreReward: { ...reward, phrase: 'returned a reward to the catalog' },
  unpublishInsiderItem: { ...removal, phrase: "unpublished {user}'s story" },
  republishInsiderItem: { ...approval, phrase: "republished {user}'s story" },
  overrideGame: { ...score, phrase: "set a game's score or status" },
  releaseGame: { ...score, phrase: 'returned a game to the score feed' },
  editProspect: { icon: PencilSimpleIcon, color: 'blue', phrase: 'edited a prospect' },
  deleteProspect: { ...removal, phrase: 'deleted a prospect' },
  editShow: { ...show, phrase: "edited {user}'s show" },
  cancelShow: { ...show, phrase: "canceled {user}'s show" },
  startShow: { ...show, phrase: "started {user}'s show" },
  endShow: { ...show, phrase: "ended {user}'s show" },
  setShowReplay: { ...show, phrase: "changed the replay of {user}'s show" },
  createBankItem: { ...arcade, phrase: 'added arcade content' },
  editBankItem: { ...arcade, phrase: 'edited arcade content' },
  retireBankItem: { ...arcade, phrase: 'retired arcade content' },
  restoreBankItem: { ...arcade, phrase: 'restored arcade content' },
  voidTriviaQuestion: { ...arcade, phrase: 'voided a trivia question' },
  createPrediction: { ...prediction, phrase: 'added a prediction' },
  editPrediction: { ...prediction, phrase: 'edited a prediction' },
  deletePrediction: { ...prediction, phrase: 'deleted a prediction' },
  resolvePrediction: { ...prediction, phrase: 'resolved a prediction' },
};

/** A newer server can send a kind that this release does not know. */
const unknownAction: ActionDescription = { icon: GavelIcon, color: 'muted', phrase: 'made a change' };

export function ActionRow({ action }: { action: ModeratorAction }) {
  const { phrase, icon, color } = descriptions[action.kind] ?? unknownAction;
  return (
    <Row accessible gap="md" style={styles.row}>
      <IconTile icon={icon} color={color} size={36} />
      <Column fill>
        <Text>
          <Text variant="bodyStrong">{getDisplayName(action.moderator)}</Text>{' '}
          {phrase.replace('{user}', action.targetUser?.handle ?? 'a deleted user')}
        </Text>
        {action.detail ? (
          <Text variant="caption" color="muted">
            {action.detail}
          </Text>
        ) : null}
      </Column>
      <Text variant="caption" color="muted">
        <Age timestamp={action.createdAt} />
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
