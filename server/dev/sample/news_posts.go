package sample

import "time"

var sampleInsiderPosts = []sampleStory{
	{kind: "post", age: 22 * time.Minute, author: insiderHandle, sportID: "football", tag: "Recruiting", scene: "jersey", isPremium: true,
		title: "Five-star quarterback is down to two schools",
		body: `Jaylen Thornquist has told the other programs on his list that he is moving on. It is the Cardinals or Lakeview, and two people close to the family expect a decision within two weeks.
He stayed an extra day on his official visit and spent most of it in the quarterbacks' meeting room. His mother asked for a second tour of the engineering school.
My read: the Cardinals lead, and today's result matters less than the message boards think.`},
	{kind: "post", age: 4 * time.Hour, author: insiderHandle, sportID: "football", tag: "Injuries", scene: "venue",
		title: "The starting left tackle is cleared to play against Lakeview",
		body: `${football OL 72} went through a full warm-up with no brace on the ankle he turned at Mesa, and he will start.
${football OL 70} took the first-team snaps early in the week and is ready if it stiffens up.`},
	{kind: "post", age: 7 * time.Hour, author: secondInsiderHandle, sportID: "football", tag: "Portal", scene: "playbook", isPremium: true,
		title: "Where things stand with the top cornerback in the portal",
		body: `Pine State transfer Deshawn Pickering has an offer, and the staff has told him he would start from his first day. He has two years of eligibility left.
The holdup is academic: nine of his credits are still under review. A visit will be set as soon as that clears.`},
	{kind: "post", age: 20 * time.Hour, author: secondInsiderHandle, sportID: "womens-basketball", tag: "Recruiting", scene: "jersey",
		title: "Amaya Delacorte is the highest-rated commit in program history",
		body: `The five-star guard from Dayton called the staff from the parking lot after her own practice.
> “They were at my games before anyone ranked me.”
She is already working on two of her club teammates.`},
	{kind: "post", age: 27 * time.Hour, author: secondInsiderHandle, sportID: "mens-basketball", tag: "Portal", scene: "ball", isPremium: true,
		title: "A conference rival's point guard is on the radar",
		body:  `Harbor's Tyrese Okonjo-Bell is the first name on the staff's list for next season. There is no offer yet, but an assistant has now charted every pick-and-roll he has run.`},
	{kind: "post", age: 46 * time.Hour, author: insiderHandle, sportID: "football", tag: "Practice", scene: "ball",
		title: "Practice notes: a new look on third down",
		body: `Three things stood out in the twenty minutes that were open to reporters.
- ${football DL 9} moved inside on passing downs, and nobody blocked him.
- Marcus Oyelaran took about a third of his snaps from the slot.
- ${football K 39} hit from 52 yards into the wind, and got the team out of sprints.`},
	{kind: "post", age: 70 * time.Hour, author: secondInsiderHandle, sportID: "volleyball", tag: "Recruiting", scene: "venue", isPremium: true,
		title: "The home crowd made an impression on a four-star hitter",
		body:  `Noémie Lavoie stayed for half an hour after the last home match to watch the players sign autographs. She has one visit left, and the staff likes its chances.`},
	{kind: "post", age: 120 * time.Hour, author: insiderHandle, sportID: "baseball", tag: "Recruiting", scene: "ball",
		title: "Signee Cal Rasmussen touches 94 mph",
		body:  `The left-hander from Iowa struck out five of the six batters he faced at his last showcase. The only worry is the row of professional scouts who saw it too.`},
}

var sampleRecordings = []sampleStory{
	{kind: "podcast", age: 9 * time.Hour, author: insiderHandle, sportID: "football", tag: "Preview", scene: "ball",
		fileName: "lakeview-week.m4a", durationSec: 49, title: "The Redcrest Report: it's Lakeview week",
		body: `Dana and Priya get you ready for the game that everyone circled.
- How Marcus Oyelaran beats two deep safeties
- What changed on third down after Ironwood
- A score prediction that Dana may regret`},
	{kind: "podcast", age: 50 * time.Hour, author: secondInsiderHandle, sportID: "womens-basketball", tag: "Analysis", scene: "ball",
		fileName: "hoops-check-in.m4a", durationSec: 33, title: "Hoops check-in: eight games in, two teams to believe in",
		body: `The women switch everything, and the men cannot stop playing close games. A quick tour of both.`},
	{kind: "podcast", age: 98 * time.Hour, author: secondInsiderHandle, sportID: "football", tag: "Recruiting", scene: "jersey", isPremium: true,
		fileName: "recruiting-mailbag.m4a", durationSec: 28, title: "Members' mailbag: your recruiting questions",
		body: `The latest on Jaylen Thornquist, and why Isaac Fonoti is the most underrated player in the class.`},
	{kind: "video", age: 30 * time.Hour, author: insiderHandle, sportID: "football", tag: "Analysis", scene: "playbook",
		fileName: "film-room.mp4", durationSec: 12, title: "Film room: the post route that broke Mesa",
		body: `One false step from the safety, and Marcus Oyelaran had the middle of the field to himself.`},
	{kind: "video", age: 60 * time.Hour, author: secondInsiderHandle, sportID: "mens-basketball", tag: "Analysis", scene: "playbook",
		fileName: "back-screen.mp4", durationSec: 10, title: "Whiteboard: the back screen that keeps producing layups",
		body: `The Cardinals run it out of almost every timeout, and it still works. Watch the corners.`},
}
