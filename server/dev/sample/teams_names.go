package sample

import "strings"

var (
	playerClassYears = []string{"Freshman", "Sophomore", "Junior", "Senior"}

	mensFirstNames = strings.Fields(`
		Aaron Amari Andrés Beau Bennett Brock Caleb Camden Cedric Colby D.J. Damon Darius Declan Desmond Eli Émile Emmett
		Ezra Felix Gavin Grady Hollis Isaiah Jalen Jamal Javier Joaquín Jonah José Kellen Kendrick Kofi Landon Luca Malik
		Mateo Micah Nico Nolan Omar Owen Quentin Rashad Reid Roman Sebastián Silas Tariq Tevita Theo Tobias Trey Wyatt Xavier Zeke`)
	womensFirstNames = strings.Fields(`
		Aaliyah Adaeze Amara Anaïs Aubrey Bianca Brielle Camila Chloé Dani Delaney Elena Elise Greta Hadley Imani Inés Jada
		Josie Keira Kenna Laila Leilani Lucía Maren Maya Naomi Nia Noelle Paige Renée Rowan Sasha Simone Sofía Talia Tess Zoë`)
	// The largest team needs a different surname for each player.
	playerSurnames = strings.Fields(`
		Abernathy Achterberg Adeyemi Alcántara Amundsen Ashworth Baptiste Barlowe Beaumont Bellamy Bergström Blackwood Boateng
		Brandvold Brightwell Calloway Carmichael Castañeda Cavanaugh Chisholm Colquitt Corrigan Crenshaw D'Amato Dellinger
		Delacroix Drummond Dunleavy Eastman Echeverría Ellsworth Escobedo Fairbanks Faleolo Farrow Fontaine Fuentes Gaffney
		Galloway Gaudreau Goodloe Granderson Gutiérrez Halvorsen Hargrove Hathaway Hawthorne Holcomb Huxley Ibáñez Igwe Ingersoll
		Jablonski Jessup Kealoha Kendall Kimbrough Kirkland Kowalczyk Lachance Langford Larrabee Lindqvist Lockhart Loveless
		Maddox Marchetti Mbeki McAllister Merriweather Montoya Müller Nakamura Navarro Northcutt Núñez Nwosu O'Bannon O'Rourke
		Oakes Okonkwo Pembroke Peña Pettiford Prewitt Quarles Quiñones Radcliffe Ravenel Redmond Renfro Rosales Rutledge
		Saldívar Satterfield Schaefer Sheffield Sinclair Stallworth-Reyes Stroud Sutherland Talley Thibodeaux Tillery Treadwell
		Tuiasoa Underhill Upshaw Valdés Vandiver Varga Villanueva Wainwright Wakefield Westbrook-Hale Whitlock Winslow Yarbrough
		Yoon Zamora Zielinski`)
	playerHometowns = []string{
		"Akron, OH", "Asheville, NC", "Aurora, CO", "Baton Rouge, LA", "Bend, OR", "Birmingham, AL", "Charlotte, NC",
		"Chattanooga, TN", "Chesapeake, VA", "Dayton, OH", "Des Moines, IA", "El Paso, TX", "Erie, PA", "Evansville, IN",
		"Fort Myers, FL", "Fresno, CA", "Grand Rapids, MI", "Hilo, HI", "Joliet, IL", "Katy, TX", "Macon, GA", "Madison, WI",
		"Mobile, AL", "Montréal, QC", "Omaha, NE", "Paducah, KY", "Paterson, NJ", "Rock Hill, SC", "San Juan, PR",
		"Savannah, GA", "Spokane, WA", "St. Louis, MO", "Tampa, FL", "Tucson, AZ", "Tulsa, OK", "Worcester, MA",
	}
	playerBackgrounds = []string{
		"A two-time all-state pick in high school.",
		"Captained a state championship team as a high school senior.",
		"Arrived as a walk-on and won a place in preseason camp.",
		"Lettered in three sports in high school.",
		"A second-generation Cardinal who grew up coming to games.",
		"Was named regional player of the year before signing.",
		"Committed on the spot after a summer camp on campus.",
		"Took up the sport at fourteen and was a varsity starter a year later.",
	}
	playerMajors = []string{
		"biology", "business", "civil engineering", "communications", "computer science", "criminal justice",
		"economics", "education", "exercise science", "history", "nursing", "psychology",
	}
	playerHobbies = []string{
		"volunteers at the children's hospital", "runs the locker room playlist", "coaches a youth team every summer",
		"cooks for teammates on Sundays", "plays the piano", "hopes to coach one day", "speaks three languages",
		"spends days off fishing", "is the team's chess champion",
	}
)
