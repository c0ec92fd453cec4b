import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { HistoryNoteSkeleton } from '../../components/assistant/HistoryNoteSkeleton';
import { getSportAppearance } from '../../components/sports/sportAppearance';
import { Divider, IconTile, QueryView, Screen, Text } from '../../components/ui';
import { useHistoryNote } from '../../hooks/assistant/useAssistant';
import type { ScreenProps } from '../../navigation/types';
import { preventScoreLineBreaks } from '../../utils/text';
import { formatDate } from '../../utils/time';

export function HistoryNoteScreen({ route }: ScreenProps<'HistoryNote'>) {
  const query = useHistoryNote(route.params.noteId);
  return (
    <Screen title="Cardinals history" tint="accent">
      <QueryView query={query} skeleton={<HistoryNoteSkeleton />}>
        {({ sportId, title, text, asOf }) => (
          <>
            <IconTile icon={sportId ? getSportAppearance(sportId).icon : TrophyIcon} color="coin" size={64} />
            <Text variant="display" role="heading">
              {title}
            </Text>
            <Text variant="reading" selectable>
              {preventScoreLineBreaks(text)}
            </Text>
            <Divider />
            <Text variant="caption" color="muted">
              From the program's history notes, as of {formatDate(asOf, 'fullDate')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
