package sample

import "time"

var sampleArticles = []sampleStory{
	{kind: "article", age: 6 * time.Hour, author: insiderHandle, sportID: "football", tag: "Preview", scene: "venue",
		title: "Three matchups that will decide the Lakeview game",
		body: `Nobody in the football building has said the word “rivalry” all week. They have not needed to. The scout team has worn blue since the flight home from Mesa, and Lakeview's fight song has been playing in the weight room, on a loop, slightly too loud.
The Cardinals are 5–1 and have won three in a row. Here is where a fourth will be won or lost.
## Oyelaran against two deep safeties
Marcus Oyelaran has 41 catches for 612 yards and seven touchdowns, and Lakeview has no intention of letting him run past anyone. It keeps both safeties deep on nearly every snap and dares an offense to stay patient for twelve plays.
Expect to see him in the slot, where a linebacker has to pick him up for the first five yards.
> “If they give me six yards, I'll take six yards all day.”
## The left side against the blitz
Lakeview brings pressure late and from the boundary. That puts the game on left tackle ${football OL 72}, who turned an ankle at Mesa, and on running back ${football RB 22}, who has quietly become the best pass protector in his position group.
Give quarterback ${football QB 7} a clean pocket and he is as accurate as anyone in the conference. The one time he did not have one, at Ironwood, the Cardinals lost by three.
## Third down against tired legs
The defense has allowed 10, 13 and 20 points since that loss, mostly because it gets off the field. Lakeview will hurry to the line to keep the pass-rush package on the sideline, so ${football LB 10} will have to make the calls on the run.
## The pick
It will be close into the fourth quarter, because it always is. The Cardinals have the best player on the field and the crowd behind him.
Cardinals 31, Lakeview 24.`},
	{kind: "article", age: 26 * time.Hour, author: secondInsiderHandle, sportID: "volleyball", tag: "Analysis", scene: "ball",
		title: "A third sweep, built from the service line",
		body: `The practice after the loss had no hitting in it at all. For ninety minutes the Cardinals served at folding chairs.
It showed. They answered their second defeat of the season with a 3–0 win, their third sweep, and moved to 6–2.
## Serve short, block big
The plan was to pull the opposing middle toward the net and take away the quick attack. With only the outside hitters to worry about, ${volleyball MB 12} closed block after block.
> “When we serve like that, I know where the set is going before she does.”
Setter ${volleyball S 4} did the rest, feeding ${volleyball OH 9} until the block finally leaned her way, and then going everywhere else.
The chairs, we are told, are staying.`},
	{kind: "article", age: 44 * time.Hour, author: secondInsiderHandle, sportID: "mens-basketball", tag: "Analysis", scene: "venue", isPremium: true,
		title: "Inside the lineup that closes games",
		body: `Four of the Cardinals' eight games have been decided by four points or fewer. They have won two and lost two, and the difference has been who is on the floor.
## Three guards, no center
In both wins the staff sat ${mens-basketball C 00} for the last four minutes and moved ${mens-basketball F 23} to the middle. The group gives up size, switches every screen and leaves the lane empty for ${mens-basketball G 0}.
It is a risk on the glass. After the 78–74 win, it is also the plan.`},
	{kind: "article", age: 55 * time.Hour, author: secondInsiderHandle, sportID: "womens-basketball", tag: "Feature", scene: "jersey",
		title: "The loudest defense in the conference is 7–1",
		body: `You hear it before you see it. Five players call every cut and every screen, and the bench repeats it all half a second later.
There is a rule behind the noise: in practice, a silent possession counts as a basket for the other side, even when the shot misses.
> “I lost my voice in the first week. I haven't really had it back.”
That is ${womens-basketball G 2}, who picks up the other team's best guard at half court. The last opponent managed 55 points, and the winning streak is at three.`},
	{kind: "article", age: 75 * time.Hour, author: insiderHandle, sportID: "football", tag: "Feature", scene: "venue", photoName: "tailgate",
		title: "Sunrise in Lot C, where game day starts first",
		body: `The gate opens at six. By ten past, the first griddle is hot.
Some families have parked in the same three spaces for thirty years. Nobody reserves them, and nobody would dream of taking them.
## The rules
- Visiting fans eat first.
- Nobody predicts a score before the coffee is ready.
- When the band goes by, everything stops.
Ask why they come so early and you get the same answer all down the row: the game is only three hours long.`},
	{kind: "article", age: 68 * time.Hour, author: insiderHandle, sportID: "baseball", tag: "Recap", scene: "venue",
		title: "The bullpen holds on for a 5–4 win",
		body: `With the tying run on third and one out in the ninth, ${baseball LHP 17} threw seven straight changeups. Nobody put one in play.
One game after being shut out, the Cardinals got just enough from the top of the order, and ${baseball INF 2} saved a run with a diving stop in the seventh. They are 6–3.`},
	{kind: "article", age: 110 * time.Hour, author: secondInsiderHandle, sportID: "soccer", tag: "Recap", scene: "ball",
		title: "Four goals end the drought in style",
		body: `After a scoreless draw, the staff pushed both fullbacks high and accepted what might happen behind them.
What happened was a 4–2 win. ${soccer F 9} lived at the near post, ${soccer M 10} kept finding her there, and the Cardinals had their best scoring day of the season.`},
}
