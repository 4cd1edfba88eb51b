import * as city from './city.js';
import * as countryside from './countryside.js';
import * as expedition from './expedition.js';
import * as home from './home.js';
import * as sky from './sky.js';
import * as workplace from './workplace.js';

/** Each setting returns SVG parts for the square canvas and leaves its lower center free. */
export const SETTINGS = {
  park: countryside.drawPark,
  mountains: countryside.drawMountains,
  forest: countryside.drawForest,
  campsite: countryside.drawCampsite,
  'country-road': countryside.drawCountryRoad,
  'sea-cliff': countryside.drawSeaCliff,
  jungle: expedition.drawJungle,
  temple: expedition.drawTemple,
  beach: expedition.drawBeach,
  cottage: expedition.drawCottage,
  'storm-peak': expedition.drawStormPeak,
  town: city.drawTown,
  city: city.drawCity,
  'city-sky': city.drawCitySky,
  'neon-alley': city.drawNeonAlley,
  'ramen-shop': city.drawRamenShop,
  'night-rooftop': city.drawNightRooftop,
  'street-wall': city.drawStreetWall,
  kitchen: home.drawKitchen,
  'living-room': home.drawLivingRoom,
  bedroom: home.drawBedroom,
  party: home.drawPartyHall,
  burst: home.drawBurst,
  office: workplace.drawOffice,
  'evening-office': workplace.drawEveningOffice,
  'break-room': workplace.drawBreakRoom,
  forecourt: workplace.drawForecourt,
  school: workplace.drawSchool,
  'school-roof': workplace.drawSchoolRoof,
  festival: workplace.drawFestival,
  cloudscape: sky.drawCloudscape,
  space: sky.drawSpace,
  cockpit: sky.drawCockpit,
  'alien-planet': sky.drawAlienPlanet,
};

/** The settings of each template, in the order of its story. */
export const TEMPLATE_SETTING_NAMES = {
  'best-friends': ['park', 'town', 'burst', 'park'],
  'mr-and-mrs-lost': ['town', 'country-road', 'forest', 'sea-cliff'],
  'pet-stories': ['living-room', 'kitchen', 'burst', 'living-room'],
  'big-adventure': ['living-room', 'jungle', 'forest', 'temple'],
  'tokyo-detective': ['ramen-shop', 'neon-alley', 'night-rooftop', 'ramen-shop'],
  'anime-school-stories': ['school', 'school-roof', 'burst', 'festival'],
  'office-sitcom': ['break-room', 'office', 'break-room', 'evening-office'],
  'superhero-origin': ['park', 'city-sky', 'burst', 'city'],
  'birthday-surprise': ['living-room', 'kitchen', 'town', 'party'],
  'bedtime-story': ['bedroom', 'cloudscape', 'cloudscape', 'bedroom'],
  'family-trip': ['country-road', 'mountains', 'town', 'beach'],
  'team-farewell': ['office', 'break-room', 'evening-office', 'forecourt'],
  'space-crew': ['cockpit', 'space', 'alien-planet', 'cockpit'],
  'dragon-keepers': ['forest', 'cottage', 'storm-peak', 'cottage'],
};
