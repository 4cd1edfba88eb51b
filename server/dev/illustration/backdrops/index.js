import * as city from './city.js';
import * as countryside from './countryside.js';
import * as expedition from './expedition.js';
import * as home from './home.js';
import * as sky from './sky.js';
import * as workplace from './workplace.js';

/** Each backdrop returns SVG parts for the square canvas and leaves its lower center free. */
export const BACKDROPS = {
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
