import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useState } from 'react';
import {
  Avatar,
  Button,
  ChipPicker,
  ErrorNotice,
  Field,
  ListRow,
  OfflineNotice,
  RowGroup,
  Sheet,
} from '../../components/ui';
import { useMuteUser } from '../../hooks/moderation/useMutes';
import { useClock } from '../../hooks/useClock';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errors';
import { formatDate, HOUR_MS } from '../../utils/time';

const HOURS_PER_DAY = 24;

const durationOptions = [
  { value: 1, label: '1 hour' },
  { value: HOURS_PER_DAY, label: '1 day' },
  { value: 7 * HOURS_PER_DAY, label: '7 days' },
  { value: 30 * HOURS_PER_DAY, label: '30 days' },
];

export function MuteUserScreen({ navigation, route }: ScreenProps<'MuteUser'>) {
  const { user } = route.params;
  const [durationHours, setDurationHours] = useState(HOURS_PER_DAY);
  const endText = useClock(nowMs => formatDate(new Date(nowMs + durationHours * HOUR_MS), 'monthDayTime'));
  const muteUser = useMuteUser(user);
  return (
    <Sheet
      title="Mute"
      onClose={navigation.goBack}
      footer={
        <>
          {muteUser.error && <ErrorNotice message={getErrorMessage(muteUser.error)} />}
          <OfflineNotice action="mute" />
          <Button
            label={`Mute until ${endText}`}
            icon={SpeakerSlashIcon}
            requiresNetwork
            busy={muteUser.isPending}
            onPress={() => muteUser.mutate(durationHours, { onSuccess: () => navigation.goBack() })}
          />
        </>
      }
    >
      <RowGroup raised>
        <ListRow
          title={user.handle}
          subtitle="Can still read and play, but can't post, reply or chat."
          leading={<Avatar name={user.handle} frameId={user.frameId} size={44} />}
        />
      </RowGroup>
      <Field label="For how long">
        <ChipPicker wrap options={durationOptions} value={durationHours} onChange={setDurationHours} />
      </Field>
    </Sheet>
  );
}
