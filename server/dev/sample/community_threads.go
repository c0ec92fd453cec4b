package sample

import "time"

var sampleFreeThreads = []sampleThread{
	{
		boardID: "tailgate", author: premiumHandle, title: "The view from 114", photoNames: []string{"stadium"},
		body: "Full an hour before kickoff. Bring your voice.",
		conversation: sampleConversation{3 * time.Hour, 9 * time.Minute, `
			tailgate_ty: Two rows behind you. Best seats in the house.
			hoops_hana: Student section is already packed.
			oldcard62: I have had the same seat since the stands were wood. I have never seen it fill this early.
			>freshman_finn: The stands were WOOD?
			>oldcard62: You went home with a splinter and you were grateful.
			WestStandsWilhelmina: Waving at you from across the field. Red hat, obviously.`},
	},
	{
		boardID: "tailgate", author: "freshman_finn", title: "Where are you parking for Harbor?",
		body: "My parents are driving in for their first game and my dad wants to leave at 5 AM. Please give me something to talk him down with.",
		conversation: sampleConversation{7 * time.Hour, 2 * time.Minute, `
			LotCLarry: Lot C opens at seven and fills by nine. Your dad is a wise man.
			prof_okafor: The library garage is free on game days, and it is a twelve-minute walk. Tell nobody.
			>roadtrip_ro: Professor, this is a public board.
			dugout_di: The fairgrounds shuttle drops you at Gate 4, and you skip all the traffic afterwards.
			cardinal_casey: Wherever you land, walk them past the band warm-up. That is what hooked my parents.`},
	},
	{
		boardID: "tailgate", author: "tailgate_ty", title: "Fourteen hours of brisket, and everyone is invited", photoNames: []string{"tailgate", "band"},
		body: "Lot C, under the two red flags. We have the meat and the shade covered. If you want to bring something, we always run out of ice.",
		conversation: sampleConversation{27 * time.Hour, 4 * time.Hour, `
			tuba_tomas: The sousaphones will play one song per sandwich.
			>tailgate_ty: There are sixteen of you. I know how this ended last year.
			mvp_marisol: Bringing forty pounds of ice and my grandmother's elote.
			nest_noise: Came for one plate, stayed two hours, now invited to a wedding.`},
	},
	{
		boardID: "tailgate", author: "cardsSince94", title: "What was the game that made you a Cardinal?",
		body: "Mine was the snow game against Pine State. We lost 6–3, I couldn't feel my feet, and I asked my mom if we could come back next week.",
		conversation: sampleConversation{96 * time.Hour, 20 * time.Hour, `
			libero_liv: Volleyball, down two sets to Bayou, and I had only gone in to get out of the rain.
			CoachDad51: The day my daughter got her acceptance letter. I had been a Lakeview fan for thirty years.
			>BirdGang88: We believe in second chances here.
			upperdeck_uma: Blocked punt, last play, and a stranger picked me up off the ground. We have been married nine years.`},
	},
	{
		boardID: "trash-talk", author: "BirdGang88", title: "Lakeview week is here",
		body: "Annual reminder that their campus is eleven miles from the nearest lake, and you can't see it.",
		conversation: sampleConversation{50 * time.Hour, 5 * time.Minute, `
			pick6: They can't see the end zone from there either.
			4thAndGo: Their punter made the cover of the media guide. He earned it.
			the_real_gus: My brother-in-law went there. He says it's a rebuilding year. He has said that at six straight Thanksgivings.
			>prof_okafor: The cathedrals of Europe also took a while.
			mod_marcus: Good work so far. Keep it about the team and not the players' families.
			HashMarkHal: Their visiting section carpooled. One car.`},
	},
	{
		boardID: "trash-talk", author: "roadtrip_ro", title: "Ranking every Heartland mascot by how easily a bird could beat it",
		body: "Granite Tech is a rock. Mesa is a larger rock. Harbor is somewhere you park a boat. Pine State is a tree, and we literally live in those.",
		conversation: sampleConversation{30 * time.Hour, 3 * time.Hour, `
			CrestCrazy: Rent free.
			keeper_kai: I notice the Bayou alligator is missing from this analysis.
			>roadtrip_ro: We can fly, Kai.`},
	},
	{
		boardID: "trash-talk", author: "pressbox_pat", title: "To the voter who ranked us 19th",
		body: "Our games are on television. I am happy to come over and show you which button.",
		conversation: sampleConversation{100 * time.Hour, 46 * time.Hour, `
			redbird_jo: He has Larkspur ahead of us. We played Larkspur. There was a scoreboard and everything.
			walkon_wes: Please let him keep going. It is taped up in the weight room.`},
	},
	{
		boardID: "film-review", author: "filmroom", title: "Red-zone calls, charted",
		body: "I went back through all 24 red-zone trips.\n\nWith motion before the snap: 13 trips, 11 touchdowns.\nWithout it: 11 trips, 5 touchdowns.\n\nMotion tells the quarterback man or zone, and he has not missed that read yet.",
		conversation: sampleConversation{22 * time.Hour, 18 * time.Minute, `
			two_min_drill: How many of the eleven went to Oyelaran?
			>filmroom: Five. On three more he pulled the safety out of the window, and those should count too.
			prof_okafor: Small sample, and most of the static trips came late with a lead. But I believe the direction.
			CoachDad51: Watch the tight end's split. When he lines up tight, the crosser is coming. If I can see it, so can Granite Tech.`},
	},
	{
		boardID: "film-review", author: "nickel_nate", title: "The north end is wrecking their snap count", hasClip: true,
		body: "Visitors have nine false starts at our place, and seven came in the north end. On a silent count their center dips his head one beat before the snap, and our ends have noticed.",
		conversation: sampleConversation{52 * time.Hour, 8 * time.Hour, `
			sec114_sam: So I can put four sacks on my résumé.
			filmroom: Good catch. Northport varied the count after halftime, and our pressure rate fell by half.`},
	},
	{
		boardID: "film-review", author: "4thAndGo", title: "We should have gone for it at Ironwood",
		body: "Fourth and two at their 41, up four, 3:10 left. We were getting five yards a carry. The punt bought 21 yards and they had them back in two plays.",
		conversation: sampleConversation{140 * time.Hour, 28 * time.Hour, `
			oldcard62: The defense had three straight stops. I would punt again.
			>4thAndGo: Two of those were dropped passes. Two yards ends the game.
			endzone_eve: We have gone for it on every fourth and short since. I think the staff agrees with you.`},
	},
}

var samplePremiumThreads = []sampleThread{
	{
		boardID: "football", author: insiderHandle, title: "Practice notes: a new look at nickel",
		body: "The first team opened with three safeties in every passing period I watched. Oyelaran was a full go and stayed twenty minutes late catching punts. Ask away.",
		conversation: sampleConversation{26 * time.Hour, 14 * time.Minute, `
			filmroom: Is that just for Lakeview's tight end, or is it here to stay?
			>dana_reports: It went in during the summer. They were waiting for the freshman to learn the checks.
			redzone_rae: Please tell me we are not putting our best receiver on punt returns.
			>dana_reports: Emergencies only. He just hates leaving the field.`},
	},
	{
		boardID: "football", author: "sec114_sam", title: "The path to the Heartland title",
		body: "Win the rest at home and we can afford one slip on the road. Bayou in the finale is starting to look like the whole season.",
		conversation: sampleConversation{70 * time.Hour, 6 * time.Hour, `
			oldcard62: A noon kickoff at Granite Tech right after a rivalry game. I have seen this movie four times.
			BirdGang88: I have booked a refundable hotel. That is as humble as I get.`},
	},
	{
		boardID: "mens-basketball", author: "filmroom", title: "The three-guard lineup is plus 41 in 58 minutes", photoNames: []string{"court"},
		body: "We give up some rebounds, but turnovers fall by a third and the corner three is there whenever we want it. It should be closing every game.",
		conversation: sampleConversation{20 * time.Hour, 47 * time.Minute, `
			BirdGang88: Fine until somebody with a real center posts up a 6-4 sophomore.
			>dana_reports: They drilled the baseline double for half an hour yesterday, so the staff has the same worry.
			sec114_sam: Three is more than two. I will take that trade all winter.`},
	},
	{
		boardID: "mens-basketball", author: "oldcard62", title: "Can we talk about free throws?",
		body: "Two losses, by four points each, with nineteen misses at the line between them. I am available for lessons.",
		conversation: sampleConversation{75 * time.Hour, 30 * time.Hour, `
			redzone_rae: Eleven of twelve down the stretch last time out. Maybe they heard you coming.`},
	},
	{
		boardID: "womens-basketball", author: premiumHandle, title: "This press is the best show on campus",
		body: "Twenty-two forced turnovers a night, and they look fresher in the fourth than in the first. If you have not been yet, go.",
		conversation: sampleConversation{31 * time.Hour, 95 * time.Minute, `
			filmroom: It is the same 2-2-1 as last year. The difference is ten players who can run it.
			portal_priya: An opposing assistant told me they practice against it with seven defenders.
			>BirdGang88: Seven seems light.`},
	},
	{
		boardID: "womens-basketball", author: "sec114_sam", title: "What would it take to host in the tournament?",
		body: "One loss, and that one on the road. I think a conference title does it, but I would like to be told so by somebody smarter.",
		conversation: sampleConversation{90 * time.Hour, 41 * time.Hour, `
			dana_reports: The title and no more than four losses. The arena is already holding those dates.`},
	},
	{
		boardID: "baseball", author: insiderHandle, title: "The freshman lefty touched 95", photoNames: []string{"diamond"},
		body: "Three innings, six strikeouts, and a changeup that made our own cleanup hitter laugh out loud. The third starter's job is open.",
		conversation: sampleConversation{44 * time.Hour, 3 * time.Hour, `
			oldcard62: How many walks? There are always walks.
			>dana_reports: One, and he argued it.
			redzone_rae: Start him midweek until he has seen a lineup twice. I am already attached.`},
	},
	{
		boardID: "baseball", author: "BirdGang88", title: "A petition to retire the first-inning bunt",
		body: "Our two-hole hitter is batting .360 and we keep asking him to make an out on purpose.",
		conversation: sampleConversation{110 * time.Hour, 60 * time.Hour, `
			filmroom: Signed. Seven tries this season, two runs.
			oldcard62: I love the bunt, and even I have signed.`},
	},
	{
		boardID: "recruiting", author: "portal_priya", title: "Thornquist visit: what I am hearing",
		body: "The five-star quarterback was due to leave at noon and stayed through dinner. His mother spent two hours with the engineering faculty. Nobody is calling it done, but the mood in the building is very good.",
		conversation: sampleConversation{9 * time.Hour, 7 * time.Minute, `
			sec114_sam: Who is the real competition?
			>portal_priya: Ironwood. They have the last visit, and that is the one thing that worries the staff.
			redzone_rae: Arriaga has been recruiting him harder than the coaches have.
			oldcard62: I do not get excited about teenagers until the ink is dry. I have read this four times.`},
	},
	{
		boardID: "recruiting", author: "filmroom", title: "Portal needs, in order",
		body: "1. Left tackle\n2. A corner with starts\n3. Another left tackle\n\nFonoti helps inside, but not as a freshman.",
		conversation: sampleConversation{64 * time.Hour, 12 * time.Hour, `
			portal_priya: The staff has the same first two. Their third is a punter.
			BirdGang88: Lakeview has one with plenty of experience.`},
	},
}

var sampleGameConversations = map[string]sampleConversation{
	"football-live": {2 * time.Hour, 0, `
		tailgate_ty: Grill is off, voice is on. Go Cards.
		4thAndGo: Went for it on the opening drive. I have never been prouder.
		nickel_nate: Three safeties out there, and their tight end has vanished.
		endzone_eve: OYELARAN WITH ONE HAND
		>pressbox_pat: The other hand was being held, to be fair.
		two_min_drill: Seventy yards in 51 seconds with no timeouts. Frame that drive.
		bandgeek_bea: Stay in your seats for halftime. We worked hard on this one.
		CoachDad51: We can't keep giving them short fields. This should not be a one-score game.
		oldcard62: Loudest it has been in years.
		filmroom: They keep leaving the slot uncovered. Go back to it.
		sec114_sam: That stop on third down changed the whole game.`},
	"football-last": {26 * time.Hour, 22 * time.Hour, `
		roadtrip_ro: Home at last. Nine hours each way, and I would do it again tomorrow.
		filmroom: Rewatched it. The line did not allow a single hit after the first quarter.
		redbird_jo: You could hear our fight song on the broadcast for the whole fourth quarter.`},
	"volleyball-8": {74 * time.Hour, 70 * time.Hour, `
		libero_liv: A sweep, and they never led after 4–3 in the first.
		sideout_sid: Eleven aces. Whatever changed at the service line, keep it.`},
	"mens-basketball-8": {73 * time.Hour, 66 * time.Hour, `
		hoops_hana: I aged a year in the last two minutes.
		glassCleaner: That offensive rebound with forty seconds left was the ball game.
		ShotClockShea: And we made our free throws. Somebody write down the date.`},
	"womens-basketball-8": {74 * time.Hour, 68 * time.Hour, `
		baseline_bo: Tied at the half, won by fourteen. The press always collects.
		mvp_marisol: The whole team stayed to sign for the kids afterwards. Mine slept in her jersey.`},
	"baseball-9": {54 * time.Hour, 50 * time.Hour, `
		rally_cap_ray: Down three in the seventh. You are all welcome.
		>dugout_di: Ray, you can turn the hat back around now.`},
}
