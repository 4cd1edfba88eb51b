import { ANIME_SCHOOL_STORIES } from './templates/anime-school-stories.js';
import { BEDTIME_STORY } from './templates/bedtime-story.js';
import { BEST_FRIENDS } from './templates/best-friends.js';
import { BIG_ADVENTURE } from './templates/big-adventure.js';
import { BIRTHDAY_SURPRISE } from './templates/birthday-surprise.js';
import { DRAGON_KEEPERS } from './templates/dragon-keepers.js';
import { FAMILY_TRIP } from './templates/family-trip.js';
import { MR_AND_MRS_LOST } from './templates/mr-and-mrs-lost.js';
import { OFFICE_SITCOM } from './templates/office-sitcom.js';
import { PET_STORIES } from './templates/pet-stories.js';
import { SPACE_CREW } from './templates/space-crew.js';
import { SUPERHERO_ORIGIN } from './templates/superhero-origin.js';
import { TEAM_FAREWELL } from './templates/team-farewell.js';
import { TOKYO_DETECTIVE } from './templates/tokyo-detective.js';

/** For each template, a `cover` and three `samples`: the set-up, the turn and the ending. */
export const TEMPLATE_SCENES = {
  'best-friends': BEST_FRIENDS,
  'mr-and-mrs-lost': MR_AND_MRS_LOST,
  'pet-stories': PET_STORIES,
  'big-adventure': BIG_ADVENTURE,
  'tokyo-detective': TOKYO_DETECTIVE,
  'anime-school-stories': ANIME_SCHOOL_STORIES,
  'office-sitcom': OFFICE_SITCOM,
  'superhero-origin': SUPERHERO_ORIGIN,
  'birthday-surprise': BIRTHDAY_SURPRISE,
  'bedtime-story': BEDTIME_STORY,
  'family-trip': FAMILY_TRIP,
  'team-farewell': TEAM_FAREWELL,
  'space-crew': SPACE_CREW,
  'dragon-keepers': DRAGON_KEEPERS,
};
