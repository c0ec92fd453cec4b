package sample

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"strconv"
	"strings"
	"time"

	"redcrest/server/internal/sports"
)

// teamBuilder generates the players, statistics and depth chart of one sport.
type teamBuilder struct {
	*season
	plan      teamPlan
	usedNames map[string]bool

	players []sports.Player
	seasons []sports.PlayerSeason
	slots   []sports.DepthChartSlot
}

func (s *season) loadTeams(ctx context.Context) error {
	usedNames := map[string]bool{}
	for _, plan := range teamPlans {
		builder := teamBuilder{season: s, plan: plan, usedNames: usedNames}
		for _, group := range plan.groups {
			builder.addPositionGroup(group)
		}
		for _, rows := range []any{builder.players, builder.seasons, builder.slots} {
			if err := s.db.Create(rows).Error; err != nil {
				return fmt.Errorf("store %s team: %w", plan.sportID, err)
			}
		}
	}
	return s.loadProspects(ctx)
}

func (b *teamBuilder) addPositionGroup(group positionGroup) {
	chartPositions := strings.Fields(group.chartPositions)
	firstSortOrder := len(b.slots)
	for index, number := range strings.Fields(group.numbers) {
		positionIndex, depth := index%len(chartPositions), index/len(chartPositions)+1
		player, classIndex := b.buildPlayer(group, number, depth)
		seasons := b.buildSeasons(player, group, classIndex, depth)
		if b.plan.sportID == featuredPlayer.SportID && group.position == featuredPlayer.Position && number == featuredPlayer.Number {
			player, seasons = featuredPlayer, b.buildFeaturedSeasons()
		}
		b.players = append(b.players, player)
		b.seasons = append(b.seasons, seasons...)
		if depth <= maxChartedDepth {
			b.slots = append(b.slots, sports.DepthChartSlot{
				SportID: player.SportID, Position: chartPositions[positionIndex], Depth: depth,
				PlayerID: player.ID, Unit: group.unit, SortOrder: firstSortOrder + positionIndex,
			})
		}
	}
}

func (b *teamBuilder) buildPlayer(group positionGroup, number string, depth int) (player sports.Player, classIndex int) {
	classIndex = b.random.IntN(len(playerClassYears))
	if depth == 1 {
		classIndex = 1 + b.random.IntN(len(playerClassYears)-1)
	}
	name := b.pickUnusedName()
	player = sports.Player{
		ID:           strings.ReplaceAll(sports.NormalizeName(name), " ", "-"),
		SportID:      b.plan.sportID,
		Name:         name,
		Number:       number,
		Position:     group.position,
		ClassYear:    playerClassYears[classIndex],
		HeightInches: new(group.heightInches - 2 + b.random.IntN(5)),
		Hometown:     b.pickText(playerHometowns),
		Bio:          fmt.Sprintf("%s Studies %s and %s.", b.pickText(playerBackgrounds), b.pickText(playerMajors), b.pickText(playerHobbies)),
		OnRoster:     true,
	}
	if group.weightPounds > 0 {
		player.WeightPounds = new(group.weightPounds - 12 + b.random.IntN(25))
	}
	return player, classIndex
}

// buildSeasons returns a season for each year on campus. Reserves and earlier years get a smaller share of play.
func (b *teamBuilder) buildSeasons(player sports.Player, group positionGroup, classIndex, depth int) []sports.PlayerSeason {
	var seasons []sports.PlayerSeason
	for yearsAgo := 0; yearsAgo <= classIndex && depth <= maxPlayingDepth; yearsAgo++ {
		progress := 1.0
		if yearsAgo == 0 {
			if !b.hasSeasonStarted() {
				continue
			}
			progress = currentSeasonProgress
		}
		usageShare := math.Pow(0.75, float64(yearsAgo)) / math.Pow(float64(depth), b.plan.depthFalloff)
		gameCount := math.Ceil(float64(cmp.Or(group.stats.gameCount, b.plan.gameCount)) * progress * min(1, 0.4+usageShare))
		stats := map[string]float64{"games_played": gameCount}
		performanceFactor := 0.75 + 0.4*b.random.Float64()
		for statID, total := range group.stats.totals {
			stats[statID] = math.Round(total * usageShare * progress * performanceFactor)
		}
		for statID, average := range group.stats.perGame {
			stats[statID] = average * usageShare * performanceFactor
		}
		for statID, rate := range group.stats.rates {
			stats[statID] = rate * (0.5 + performanceFactor/2)
		}
		if startCount, isRecorded := stats["games_started"]; isRecorded {
			stats["games_started"] = min(startCount, gameCount)
		}
		seasons = append(seasons, sports.PlayerSeason{PlayerID: player.ID, Season: b.formatSeason(yearsAgo), Stats: stats})
	}
	return seasons
}

func (b *teamBuilder) buildFeaturedSeasons() []sports.PlayerSeason {
	var seasons []sports.PlayerSeason
	for yearsAgo, stats := range featuredPlayerStats {
		seasons = append(seasons, sports.PlayerSeason{PlayerID: featuredPlayer.ID, Season: b.formatSeason(yearsAgo), Stats: stats})
	}
	return seasons
}

func (b *teamBuilder) getAcademicYearStart() time.Time {
	return b.app.Clock.StartOf(b.today.SeasonStart())
}

func (b *teamBuilder) hasSeasonStarted() bool {
	return !b.now.Before(b.getAcademicYearStart().AddDate(0, b.plan.startMonthOffset, 0))
}

func (b *teamBuilder) formatSeason(yearsAgo int) string {
	year := b.getAcademicYearStart().AddDate(-yearsAgo, b.plan.startMonthOffset, 0).Year()
	if b.plan.startMonthOffset == winterMonthOffset {
		return fmt.Sprintf("%d-%02d", year, (year+1)%100)
	}
	return strconv.Itoa(year)
}

// pickUnusedName returns a name that is unique in the university, with a surname that is unique in the team.
func (b *teamBuilder) pickUnusedName() string {
	for {
		surname := b.pickText(playerSurnames)
		name, surnameKey := b.pickText(b.plan.firstNames)+" "+surname, b.plan.sportID+"/"+surname
		if !b.usedNames[name] && !b.usedNames[surnameKey] {
			b.usedNames[name], b.usedNames[surnameKey] = true, true
			return name
		}
	}
}

func (b *teamBuilder) pickText(options []string) string {
	return options[b.random.IntN(len(options))]
}
