import { useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { inputRules } from '../../api/inputRules';
import type { Show } from '../../api/schema';
import { useChatRoom } from '../../hooks/chat/useChatRoom';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../styles';
import { ChatList } from '../chat/ChatList';
import { MuteNotice } from '../community/MuteNotice';
import { Column, ComposerBar, Divider, OfflineNotice, Screen, Text } from '../ui';
import { ShowDetails } from './ShowDetails';
import { ShowVideo } from './ShowVideo';

/** The screen of a loaded show: its video, with the chat below. */
export function ShowRoom({ show }: { show: Show }) {
  const room = useChatRoom(show);
  const [draft, setDraft] = useState('');
  const hasFailedMessage = useSyncExternalStore(room.state.subscribe, () =>
    room.state.getValue().outbox.some(({ error }) => error !== undefined),
  );
  useDiscardGuard(show.state === 'live' && (draft.trim() !== '' || hasFailedMessage));

  function sendDraft() {
    room.sendMessage(draft);
    setDraft('');
  }

  const footer = {
    scheduled: undefined,
    live: (
      <MuteNotice>
        <OfflineNotice action="chat" />
        <ComposerBar
          placeholder="Say something"
          value={draft}
          rule={inputRules.ChatMessageInput.text}
          onChangeText={setDraft}
          onSend={sendDraft}
        />
      </MuteNotice>
    ),
    ended: (
      <Text variant="caption" color="muted" align="center">
        This show has ended. Chat is read-only.
      </Text>
    ),
  }[show.state];

  return (
    <Screen header={<ShowVideo show={show} />} footer={footer} scrolls={false}>
      <Column fill style={styles.fullWidth}>
        <ShowDetails show={show} room={room} />
        <ChatList show={show} room={room} onEditText={text => setDraft(`${draft} ${text}`.trim())} />
        {footer && <Divider />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter },
});
