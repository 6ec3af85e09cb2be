const anyOf = (list: string): string => `(?:${list.split(/,\s+/).join('|')})`;

const PLACES = anyOf(`anaheim, arizona, atlanta, baltimore, boston, brooklyn, buffalo, calgary, california, carolina,
  charlotte, chicago, cincinnati, cleveland, colorado, columbus, dallas, denver, detroit, edmonton, florida,
  golden state, green bay, houston, indiana, indianapolis, jacksonville, kansas city, la, las vegas, los angeles,
  memphis, miami, milwaukee, minnesota, montreal, nashville, new england, new jersey, new orleans, new york, ny,
  oakland, okc, oklahoma city, orlando, ottawa, philadelphia, phoenix, pittsburgh, portland, sacramento, san antonio,
  san diego, san francisco, san jose, seattle, st\\.? louis, tampa bay, tennessee, texas, toronto, utah, vancouver,
  vegas, washington, winnipeg`);

const NICKNAMES = anyOf(`49ers, 76ers, angels, astros, athletics, avalanche, bears, bengals, bills, blackhawks,
  blue jackets, blue jays, braves, brewers, broncos, browns, bruins, buccaneers, bucks, bulls, canadiens, canucks,
  capitals, cardinals, cavaliers, celtics, chargers, chiefs, clippers, colts, commanders, cowboys, cubs, devils,
  diamondbacks, dodgers, dolphins, ducks, eagles, expos, falcons, flyers, giants, golden knights, grizzlies, guardians,
  hawks, hornets, hurricanes, indians, islanders, jaguars, jets, knicks, kraken, lakers, lions, maple leafs, mariners,
  marlins, mavericks, mets, nationals, nets, nuggets, oilers, orioles, pacers, packers, padres, panthers, patriots,
  pelicans, penguins, phillies, pirates, pistons, predators, raiders, rams, rangers, raptors, ravens, rays, red sox,
  red wings, reds, rockets, rockies, royals, sabres, saints, seahawks, senators, sharks, spurs, steelers, suns,
  supersonics, texans, tigers, timberwolves, titans, trail blazers, twins, vikings, warriors, white sox, wizards,
  yankees`);

/** Without their place, these are also players and inserts: Magic Johnson, Diamond Kings. */
const EVERYDAY_NICKNAMES = anyOf('blues, flames, heat, jazz, kings, lightning, magic, stars, thunder, wild');

const TEAM = new RegExp(`\\b(?:(?:${PLACES} )?${NICKNAMES}|${PLACES} ${EVERYDAY_NICKNAMES})\\b`, 'gi');

/** A team says nothing about which card it is. */
export const withoutTeams = (text: string): string => text.replace(TEAM, ' ');
