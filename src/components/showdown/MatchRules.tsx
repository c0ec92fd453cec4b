import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { arcadeGames } from '../arcade/arcadeGames';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';

export function MatchRules() {
  return (
    <>
      <SectionHeader title="How it works" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={ListChecksIcon} color="red" />}
          title="The same five questions"
          subtitle="You each play any time before midnight."
        />
        <ListRow
          leading={<IconTile icon={TimerIcon} color="orange" />}
          title="20 seconds each"
          subtitle="The clock keeps running if you leave."
        />
        <ListRow
          leading={<IconTile icon={TrophyIcon} color="coin" />}
          title={arcadeGames.showdown.awardRule}
          subtitle="Most right wins. Speed breaks a tie."
        />
      </RowGroup>
    </>
  );
}
