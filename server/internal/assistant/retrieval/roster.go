package retrieval

import (
	"cmp"
	"fmt"
	"strings"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/sliceutil"
	"redcrest/server/internal/sports"
)

const inchesPerFoot = 12

func (b *sportRecordBuilder) addRoster() error {
	var players []sports.Player
	if err := b.db.Where("on_roster AND sport_id = ?", b.sport.ID).Order("id").Find(&players).Error; err != nil {
		return fmt.Errorf("read players: %w", err)
	}
	seasons, err := b.findSeasons(players)
	if err != nil {
		return err
	}
	playersByID := sliceutil.IndexBy(players, func(player sports.Player) string { return player.ID })
	if err := b.addDepthChart(playersByID); err != nil {
		return err
	}
	b.addLeaders(playersByID, seasons)

	seasonsByPlayerID := map[string][]sports.PlayerSeason{}
	for _, season := range seasons {
		seasonsByPlayerID[season.PlayerID] = append(seasonsByPlayerID[season.PlayerID], season)
	}
	for _, player := range players {
		b.addPlayer(player, seasonsByPlayerID[player.ID])
	}
	return nil
}

// addPlayer takes the seasons newest first.
func (b *sportRecordBuilder) addPlayer(player sports.Player, seasons []sports.PlayerSeason) {
	positionName := sports.GetPositionName(player.SportID, player.Position)
	facts := []string{positionName, player.ClassYear}
	if player.Number != "" {
		facts = append(facts, "No. "+player.Number)
	}
	if height := player.HeightInches; height != nil {
		facts = append(facts, fmt.Sprintf("%d ft %d in", *height/inchesPerFoot, *height%inchesPerFoot))
	}
	if player.WeightPounds != nil {
		facts = append(facts, fmt.Sprintf("%d lb", *player.WeightPounds))
	}
	if player.Hometown != "" {
		facts = append(facts, "from "+player.Hometown)
	}
	introduction := fmt.Sprintf("%s is on the %s roster", player.Name, strings.ToLower(b.sport.Name))
	source := b.buildSource(apitypes.AssistantSourceKindRoster, player.Name, getPlayerPath(player), player.UpdatedAt)
	if len(seasons) > 0 {
		source = b.buildSource(apitypes.AssistantSourceKindStatistics, player.Name, getPlayerPath(player), seasons[0].UpdatedAt)
	}
	b.addRecord(Record{
		Text:     joinWords(joinNonEmpty(": ", introduction, joinNonEmpty(", ", facts...))+".", describeSeasons(seasons), player.Bio),
		Source:   source,
		subject:  player.Name,
		keywords: joinWords(player.Number, player.Position, positionName, player.ClassYear, player.Hometown, getStateName(player.Hometown)),
		details:  "player roster stats number jersey wears position tall height weigh weight hometown year " + player.Bio,
	})
}

func (b *sportRecordBuilder) addDepthChart(playersByID map[string]sports.Player) error {
	var slots []sports.DepthChartSlot
	if err := b.db.Where("sport_id = ?", b.sport.ID).Order("sort_order, depth").Find(&slots).Error; err != nil {
		return fmt.Errorf("read depth chart: %w", err)
	}
	for _, positionSlots := range groupBy(slots, func(slot sports.DepthChartSlot) string { return slot.Position }) {
		var firstPlayer sports.Player
		var lines, names []string
		for _, slot := range positionSlots {
			if player, isOnRoster := playersByID[slot.PlayerID]; isOnRoster {
				firstPlayer = cmp.Or(firstPlayer, player)
				lines = append(lines, fmt.Sprintf("%d. %s", slot.Depth, player.Name))
				names = append(names, player.Name)
			}
		}
		if len(lines) == 0 {
			continue
		}
		position := positionSlots[0].Position
		positionName := sports.GetPositionName(b.sport.ID, position)
		b.addRecord(Record{
			Text:      fmt.Sprintf("%s depth chart at %s, starter first: %s.", b.sport.Name, positionName, strings.Join(lines, "; ")),
			Source:    b.buildSource(apitypes.AssistantSourceKindRoster, firstPlayer.Name, getPlayerPath(firstPlayer), firstPlayer.UpdatedAt),
			subject:   joinWords(position, positionName),
			keywords:  joinWords("depth chart starter starting backup lineup", firstPlayer.Position, sports.GetPositionName(b.sport.ID, firstPlayer.Position)),
			details:   joinWords(append(names, positionSlots[0].Unit)...),
			isSummary: true,
		})
	}
	return nil
}

func getPlayerPath(player sports.Player) string {
	return "players/" + player.ID
}
