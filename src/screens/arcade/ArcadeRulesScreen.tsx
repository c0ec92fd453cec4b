import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { contestRules } from '../../assets/contestRules';
import { arcadeGames } from '../../components/arcade/arcadeGames';
import { IconTile, ListRow, Notice, RowGroup, Screen, SectionHeader } from '../../components/ui';

export function ArcadeRulesScreen() {
  return (
    <Screen title="Arcade rules">
      <Notice color="coin">
        Coins are earned by playing. They have no cash value, and can't be bought, sold or turned into money.
      </Notice>
      <SectionHeader title="Earning coins" />
      <RowGroup>
        {Object.values(arcadeGames).map(({ title, icon, color, awardRule }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} color={color} size={36} />}
            title={title}
            subtitle={awardRule}
          />
        ))}
        <ListRow
          leading={<IconTile icon={FireIcon} color="streak" size={36} />}
          title="Streak bonus"
          subtitle="30 coins for every seven days in a row. Any answer, guess, vote or new pick counts."
        />
      </RowGroup>
      <SectionHeader title="Official rules" />
      <RowGroup>
        {Object.entries(contestRules).map(([title, rule]) => (
          <ListRow key={title} title={title} subtitle={rule} />
        ))}
      </RowGroup>
    </Screen>
  );
}
